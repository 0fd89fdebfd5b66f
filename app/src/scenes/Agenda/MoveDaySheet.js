import { useState } from 'react';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import NextDatePicker from '../../components/NextDatePicker';
import Sheet from '../../components/Sheet';
import SundayWarning from '../../components/SundayWarning';
import { moveDay } from '../../services/adjournments';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useFormAction } from '../../state/useAction';
import { useToday } from '../../state/useToday';
import { formatDate, formatNearDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

/** Moves `caseIds` from `date` to the day that the user chooses, and then closes with true. */
const MoveDaySheet = ({ date, caseIds, onClose }) => {
  const account = useAccount();
  const today = useToday();
  const showToast = useToast();
  const [nextDate, setNextDate] = useState('');
  const caseCountText = formatCount(caseIds.length, 'case');
  const hasNewDate = nextDate >= today && nextDate !== date;

  const move = useFormAction(async () => {
    await moveDay(account, { caseIds, nextDate });
    onClose(true);
    showToast(`${caseCountText} moved to ${formatDate(nextDate)}.`);
  });

  const label = hasNewDate ? `Move ${caseCountText} to ${formatNearDate(nextDate, today)}` : 'Choose another day';
  const footer = (
    <>
      <ErrorBanner error={move.error} />
      <SundayWarning date={nextDate} />
      <Button label={label} disabled={!hasNewDate} isBusy={move.isPending} onPress={move.mutate} />
    </>
  );

  return (
    <Sheet title="New date" subtitle={`${caseCountText} now on ${formatNearDate(date, today)}`} footer={footer} onClose={onClose}>
      <NextDatePicker value={nextDate} minDate={today} initialMonth={date > today ? date : today} onChange={setNextDate} />
    </Sheet>
  );
};

export default MoveDaySheet;
