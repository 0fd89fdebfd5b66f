import { addDays, getToday } from '../../src/utils/dates';
import ActionForm from './ActionForm';
import CourtSourceToggle from './CourtSourceToggle';
import { devApi } from './devApi';
import Field from './Field';
import Section from './Section';
import { SEEDED_CASE } from './testData';

const updateCourtRecord = (cnr, changes) => devApi.put(`/court-records/${encodeURIComponent(cnr.trim().toUpperCase())}`, changes);

const ACTIONS = {
  'Relist on that day': ({ cnr, nextHearing }) => updateCourtRecord(cnr, { nextHearing }),
  'Dispose today': ({ cnr }) => updateCourtRecord(cnr, { decisionDate: getToday() }),
  'Fail: missing': ({ cnr }) => updateCourtRecord(cnr, { failure: 'not_found' }),
  'Fail: unavailable': ({ cnr }) => updateCourtRecord(cnr, { failure: 'unavailable' }),
  'Stop failing': ({ cnr }) => updateCourtRecord(cnr, { failure: null }),
};

const HINT = `Change a record, then refresh its case or run the 02:00 job. The CNR filled in is Meera’s ${SEEDED_CASE.caseNumber}; enter another next date for it in the app first to get a conflict.`;

const CourtSection = () => (
  <Section title="Act as the court" hint={HINT}>
    <ActionForm actions={ACTIONS}>
      <Field label="Record" name="cnr" defaultValue={SEEDED_CASE.cnr} />
      <Field label="Listed on" name="nextHearing" type="date" defaultValue={addDays(getToday(), 14)} />
    </ActionForm>
    <CourtSourceToggle />
  </Section>
);

export default CourtSection;
