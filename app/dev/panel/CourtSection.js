import { addDays, getToday } from '../../src/utils/dates';
import ActionForm from './ActionForm';
import CourtSourceToggle from './CourtSourceToggle';
import { devApi } from './devApi';
import Field from './Field';
import Section from './Section';
import { TEST_CNRS } from './testData';

const updateCourtRecord = (cnr, changes) => devApi.put(`/court-records/${encodeURIComponent(cnr.trim().toUpperCase())}`, changes);

const ACTIONS = {
  'Relist on that day': ({ cnr, nextHearing }) => updateCourtRecord(cnr, { nextHearing }),
  'Fail: missing': ({ cnr }) => updateCourtRecord(cnr, { failure: 'not_found' }),
  'Fail: unavailable': ({ cnr }) => updateCourtRecord(cnr, { failure: 'unavailable' }),
  'Stop failing': ({ cnr }) => updateCourtRecord(cnr, { failure: null }),
};

const CourtSection = () => (
  <Section title="Act as the court" hint="Change the court’s record, then refresh the case in the app or run the nightly job.">
    <ActionForm actions={ACTIONS}>
      <Field label="Record" name="cnr" defaultValue={TEST_CNRS[0]} />
      <Field label="Listed on" name="nextHearing" type="date" defaultValue={addDays(getToday(), 1)} />
    </ActionForm>
    <CourtSourceToggle />
  </Section>
);

export default CourtSection;
