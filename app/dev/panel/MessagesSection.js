import ListSection from './ListSection';
import { useRecordedMessages } from './useRecordedMessages';

const CHANNEL_LABELS = { email: 'Mail', sms: 'SMS', whatsapp: 'WhatsApp', push: 'Push' };

const MessagesSection = () => {
  const { data: messages = [] } = useRecordedMessages();
  const items = messages.map(({ channel, to, text }, index) => ({
    id: messages.length - index,
    caption: `${CHANNEL_LABELS[channel]} to ${to}`,
    content: text.trim(),
  }));
  return <ListSection title="Sent by the server" emptyHint="Mail, SMS, WhatsApp replies and pushes appear here." items={items} />;
};

export default MessagesSection;
