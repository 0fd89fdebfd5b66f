import ActionForm from './ActionForm';
import { devApi } from './devApi';
import Field from './Field';
import Section from './Section';
import { TEST_LOGINS } from './testData';

const setAutoSmsEnabled = (email, autoSmsEnabled) => devApi.put(`/users/${encodeURIComponent(email.trim())}`, { autoSmsEnabled });

const ACTIONS = {
  'Switch on': ({ account }) => setAutoSmsEnabled(account, true),
  'Switch off': ({ account }) => setAutoSmsEnabled(account, false),
};

const OperatorSection = () => (
  <Section title="Automated SMS flag" hint="Only the operator can set this for an account.">
    <ActionForm actions={ACTIONS}>
      <Field label="Login" name="account" defaultValue={TEST_LOGINS[0]} />
    </ActionForm>
  </Section>
);

export default OperatorSection;
