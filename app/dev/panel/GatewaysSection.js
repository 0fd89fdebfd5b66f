import ActionForm from './ActionForm';
import { devApi } from './devApi';
import Section from './Section';

const setGatewayFailure = (channel, isFailing) => devApi.put(`/gateways/${channel}`, { isFailing });

const ACTIONS = {
  'Fail SMS': () => setGatewayFailure('sms', true),
  'Fail WhatsApp': () => setGatewayFailure('whatsapp', true),
  'Restore both': () => Promise.all([setGatewayFailure('sms', false), setGatewayFailure('whatsapp', false)]),
};

const GatewaysSection = () => (
  <Section title="Message gateways" hint="A failing gateway rejects every message until it is restored.">
    <ActionForm actions={ACTIONS} />
  </Section>
);

export default GatewaysSection;
