import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

const CHANNEL_NAMES = { sms: 'SMS', email: 'Email', whatsapp: 'WhatsApp reply' };

// "Sent" means that the gateway accepted the message. Nothing reports whether it was delivered.
const STATUSES = {
  queued: { phrase: 'sending…', icon: Clock, tone: 'warning' },
  sent: { phrase: 'sent', icon: Check, tone: 'primary' },
  failed: { phrase: 'failed', icon: TriangleAlert, tone: 'accent' },
};

/** Returns a message's `title`, such as "Automated SMS sent", with its `icon` and `tone`. */
export const describeMessage = ({ channel, auto, status }) => {
  const { phrase, icon, tone } = STATUSES[status];
  return { title: `${auto ? 'Automated SMS' : CHANNEL_NAMES[channel]} ${phrase}`, icon, tone };
};

/** Returns the messages to `client`, newest first. */
export const listClientMessages = (courtCase, client) => courtCase.messages.filter(({ clientId }) => clientId === client.id).reverse();
