import { buildCase } from '../../../test/factories';
import { describeDateSource, describeNextDate } from './nextDateSummary';

const describeCase = (fields) =>
  describeNextDate(buildCase({ isFetched: true, nextDateSource: 'court', ...fields }), { today: '2027-01-11', hadBadge: false });

it('never presents a past date as the next date', () => {
  expect(describeCase({ effectiveNextHearing: '2027-01-08' })).toMatchObject({ headline: 'Date awaited', note: 'Last listed Fri, 8 Jan 2027' });
});

it('names the date that the court replaced', () => {
  expect(describeCase({ effectiveNextHearing: '2027-02-01', prevNextHearing: '2027-01-11' }).note).toBe('was Mon, 11 Jan');
});

it('omits the previous date once the case was heard on it', () => {
  expect(describeCase({ effectiveNextHearing: '2027-02-01', prevNextHearing: '2027-01-11', lastHearingDate: '2027-01-11' }).note).toBe('');
});

it('does not present an imported date as checked with eCourts', () => {
  const courtCase = buildCase({ isFetched: true, isImportOnly: true, lastSyncedAt: '2027-01-10T06:00:00Z' });

  expect(describeDateSource(courtCase, '2027-01-11')).toMatchObject({ source: 'Not checked yet', lastCheck: 'Imported yesterday' });
});

it.each([
  ['names the court’s date after a move', null, 'eCourts still shows Mon, 11 Jan'],
  ['omits the court’s date once the advocate recorded its hearing', '2027-01-11', ''],
])('%s', (description, lastHeardDate, expectedNote) => {
  const fields = { nextDateSource: 'advocate', effectiveNextHearing: '2027-02-01', nextHearing: '2027-01-11', lastHeardDate };

  expect(describeCase(fields).note).toBe(expectedNote);
});
