import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { formatInstant } from '../../utils/dates';
import { describeMessage, listClientMessages } from './messageSummary';
import { useLiveCase } from './useLiveCase';

const MessageHistorySheet = ({ initialCase, client, onClose }) => {
  const courtCase = useLiveCase(initialCase);
  return (
    <Sheet title="Message history" subtitle={client.name} gap={8} onClose={onClose}>
      {listClientMessages(courtCase, client).map((message) => {
        const { title, icon, tone } = describeMessage(message);
        return <ListRow key={message.id} leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={formatInstant(message.sentAt)} />;
      })}
    </Sheet>
  );
};

export default MessageHistorySheet;
