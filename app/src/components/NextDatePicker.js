import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { addMonths, formatDate, getMonthRange } from '../utils/dates';
import AppText from './AppText';
import IconButton from './IconButton';
import MonthCalendar from './MonthCalendar';
import Stack from './Stack';

/** A calendar for choosing a date from `minDate` on. It shows how many cases each day already has. */
const NextDatePicker = ({ value, minDate, initialMonth, onChange }) => {
  const [month, setMonth] = useState(initialMonth);
  const isFirstMonth = getMonthRange(month).from <= minDate;

  const pageMonth = (monthCount) => {
    if (monthCount > 0 || !isFirstMonth) setMonth(addMonths(month, monthCount));
  };

  return (
    <Stack>
      <Stack horizontal>
        <IconButton icon={ChevronLeft} color="text" label="Previous month" disabled={isFirstMonth} onPress={() => pageMonth(-1)} />
        <Stack fill>
          <AppText variant="section" align="center" role="heading">
            {formatDate(month, 'MMMM YYYY')}
          </AppText>
        </Stack>
        <IconButton icon={ChevronRight} color="text" label="Next month" onPress={() => pageMonth(1)} />
      </Stack>
      <MonthCalendar month={month} selectedDate={value} minDate={minDate} onSelect={onChange} onPage={pageMonth} />
    </Stack>
  );
};

export default memo(NextDatePicker);
