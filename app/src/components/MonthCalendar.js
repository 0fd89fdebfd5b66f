import { Calendar } from 'react-native-calendars';
import { countCasesByDay } from '../database/agenda';
import { useDatabaseQuery } from '../state/useDatabaseQuery';
import { getMonthRange, listDates } from '../utils/dates';
import AppText from './AppText';
import DayCell from './DayCell';
import Stack from './Stack';

const MONDAY_INDEX = 1;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
// A swipe reaches the arrow callbacks through the calendar's own header, so that stays mounted. The parent draws the month's name and the arrows.
const HIDDEN_HEADER_STYLE = { display: 'none' };
const CALENDAR_THEME = {
  weekVerticalMargin: 0,
  // A short month is nearly as high as one of six weeks, so that a sheet's arrows stay under the thumb while the user pages.
  'stylesheet.calendar.main': { container: {}, monthView: { minHeight: 244, justifyContent: 'space-around' } },
};

const CalendarDay = ({ date, marking, onPress }) => <DayCell date={date.dateString} {...marking} onPress={() => onPress(date)} />;

/** The month that contains the date `month`, with the number of cases on each day. A swipe calls `onPage` with 1 or -1. */
const MonthCalendar = ({ month, selectedDate, minDate = '', surface = 'body', onSelect, onPage }) => {
  const range = getMonthRange(month);
  const { data: caseCounts } = useDatabaseQuery(countCasesByDay, range, ['cases']);
  const getDayProps = (date) => ({ surface, caseCount: caseCounts?.[date], isSelected: date === selectedDate, disabled: date < minDate });

  return (
    <Stack gap={4}>
      <Stack horizontal aria-hidden>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Stack key={index} fill>
            <AppText variant="overline" align="center" color={surface === 'header' ? 'onHeaderMuted' : 'textMuted'}>
              {initial}
            </AppText>
          </Stack>
        ))}
      </Stack>
      <Calendar
        key={range.from}
        initialDate={range.from}
        firstDay={MONDAY_INDEX}
        markedDates={Object.fromEntries(listDates(range).map((date) => [date, getDayProps(date)]))}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        headerStyle={HIDDEN_HEADER_STYLE}
        hideArrows
        hideDayNames
        hideExtraDays
        enableSwipeMonths
        onDayPress={({ dateString }) => onSelect(dateString)}
        onPressArrowLeft={() => onPage(-1)}
        onPressArrowRight={() => onPage(1)}
      />
    </Stack>
  );
};

export default MonthCalendar;
