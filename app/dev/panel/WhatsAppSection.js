import ActionForm from './ActionForm';
import { devApi } from './devApi';
import Field from './Field';
import Section from './Section';

const ACTIONS = {
  'Deliver to the bot': ({ sender, text }) => devApi.post('/whatsapp', { from: `91${sender}`, text }),
};

const WhatsAppSection = () => (
  <Section title="Message the WhatsApp bot" hint="Write as a client who has opted in. The reply appears under “Sent by the server”.">
    <ActionForm actions={ACTIONS}>
      <Field label="Client +91" name="sender" pattern="\d{10}" title="Ten digits" defaultValue="9000000001" />
      <Field label="Writes" name="text" defaultValue="Hello" />
    </ActionForm>
  </Section>
);

export default WhatsAppSection;
