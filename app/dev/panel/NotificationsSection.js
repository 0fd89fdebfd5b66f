import { useAtomValue } from 'jotai';
import { formatInstant } from '../../src/utils/dates';
import { displayedNotificationsAtom, displayScheduledNotification, scheduledNotificationsAtom } from '../fakes/notifications';
import { pressNotification } from '../fakes/pushGateway';
import ListSection from './ListSection';

const buildItem = (message, caption, actionLabel, onAction) => ({
  id: message.key,
  caption,
  content: (
    <>
      <strong>{message.title}</strong>
      <p>{message.body}</p>
      <button onClick={() => onAction(message)}>{actionLabel}</button>
    </>
  ),
});

const NotificationsSection = () => {
  const displayedItems = useAtomValue(displayedNotificationsAtom).map((message) =>
    buildItem(message, message.hasSound ? 'With sound' : 'Silent', 'Tap', pressNotification)
  );
  const scheduledItems = useAtomValue(scheduledNotificationsAtom)
    .toSorted((first, second) => first.timestamp - second.timestamp)
    .map((message) => buildItem(message, formatInstant(message.timestamp), 'Deliver now', displayScheduledNotification));
  return (
    <>
      <ListSection title="Delivered notifications" emptyHint="Pushes and digests stay here until they are tapped." items={displayedItems} />
      <ListSection title="Scheduled notifications" emptyHint="The phone schedules the digests of the next 14 days." items={scheduledItems} />
    </>
  );
};

export default NotificationsSection;
