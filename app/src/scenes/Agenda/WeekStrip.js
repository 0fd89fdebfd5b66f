import styled from 'styled-components/native';
import DayCell from '../../components/DayCell';
import { countCasesByDay } from '../../database/agenda';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { addDays, countDaysBetween, getWeekRange, listDates } from '../../utils/dates';
import SwipePager from './SwipePager';

// The first day of the week whose index is 0. Any Monday would do.
const EPOCH_MONDAY = '2024-01-01';

const getWeekAtIndex = (weekIndex) => getWeekRange(addDays(EPOCH_MONDAY, 7 * weekIndex));

const WeekStrip = ({ selectedDate, onSelect, onPage }) => {
  const selectedIndex = Math.floor(countDaysBetween(EPOCH_MONDAY, selectedDate) / 7);
  const mountedRange = { from: getWeekAtIndex(selectedIndex - 1).from, to: getWeekAtIndex(selectedIndex + 1).to };
  const { data: caseCounts } = useDatabaseQuery(countCasesByDay, mountedRange, ['cases']);

  const renderWeek = (weekIndex) => (
    <Week>
      {listDates(getWeekAtIndex(weekIndex)).map((date) => (
        <WeekDay
          key={date}
          date={date}
          caseCount={caseCounts?.[date]}
          isSelected={date === selectedDate}
          surface="header"
          showWeekday
          tabIndex={weekIndex === selectedIndex ? 0 : -1}
          onPress={weekIndex === selectedIndex ? () => onSelect(date) : undefined}
        />
      ))}
    </Week>
  );

  return <SwipePager pageIndex={selectedIndex} renderPage={renderWeek} onPage={onPage} />;
};

const Week = styled.View`
  flex-direction: row;
  gap: 2px;
  padding: 0 16px;
`;

const WeekDay = styled(DayCell)`
  flex: 1;
`;

export default WeekStrip;
