import { useAtomValue } from 'jotai';
import { formatDate } from '../../src/utils/dates';
import { calendarEventsAtom } from '../fakes/calendar';
import ListSection from './ListSection';

const CalendarSection = () => {
  const events = useAtomValue(calendarEventsAtom).toSorted((first, second) => first.date.localeCompare(second.date));
  const items = events.map(({ id, date, title, description }) => ({
    id,
    caption: formatDate(date),
    content: (
      <>
        <strong>{title}</strong>
        <p>{description}</p>
      </>
    ),
  }));
  return <ListSection title="Calendar events" emptyHint="Hearings appear here once the app syncs them to the phone." items={items} />;
};

export default CalendarSection;
