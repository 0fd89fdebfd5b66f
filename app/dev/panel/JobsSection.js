import { getCourtTimestamp, getToday } from '../../src/utils/dates';
import ActionForm from './ActionForm';
import { devApi } from './devApi';
import Field from './Field';
import Section from './Section';

const runJob = (name, date, time) => devApi.post(`/jobs/${name}`, { now: new Date(getCourtTimestamp(date, time)).toISOString() });

const ACTIONS = {
  'Check the courts, 02:00': ({ date }) => runJob('refresh_cases', date, '02:00'),
  'Push digests, 07:00': ({ date }) => runJob('send_digests', date, '07:00'),
  'Text clients, 18:00': ({ date }) => runJob('send_auto_sms', date, '18:00'),
};

const JobsSection = () => (
  <Section title="Run a scheduled job" hint="Digests and texts go once a day: choose a later day to repeat them. Texts need the automated SMS flag.">
    <ActionForm actions={ACTIONS}>
      <Field label="As of" name="date" type="date" defaultValue={getToday()} />
    </ActionForm>
  </Section>
);

export default JobsSection;
