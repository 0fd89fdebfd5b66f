import { buildCase } from '../../test/factories';
import { getCaseBadge } from './caseBadge';

const TODAY = '2027-01-11';
const THREE_DAYS_AGO = '2027-01-08T06:00:00Z';

const getBadge = (fields) => getCaseBadge(buildCase({ isFetched: true, nextDateSource: 'court', lastSyncedAt: THREE_DAYS_AGO, ...fields }), TODAY);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T06:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('gives no badge to a case checked less than 48 hours ago', () => {
  expect(getBadge({ lastSyncedAt: '2027-01-09T06:00:01Z' })).toBeNull();
});

it('marks a stale case amber when its hearing is within 7 days', () => {
  expect(getBadge({ effectiveNextHearing: '2027-01-18' })).toEqual({ label: 'Checked 3 days ago', tone: 'warning' });
});

it('marks a stale case grey when its hearing is later', () => {
  expect(getBadge({ effectiveNextHearing: '2027-01-19' })).toEqual({ label: 'Checked 3 days ago', tone: 'neutral' });
});

it('never marks a disposed case stale', () => {
  expect(getBadge({ status: 'disposed' }).label).toBe('Disposed');
});

it('never marks a manual case stale', () => {
  expect(getBadge({ cnr: null })).toBeNull();
});

it('shows a conflict before a date change', () => {
  expect(getBadge({ nextDateSource: 'conflict', dateChanged: true }).label).toBe('Two dates');
});

it('does not call an import a check', () => {
  expect(getBadge({ isImportOnly: true }).label).toBe('Imported 3 days ago');
});

it.each([
  ['a conflict', { nextDateSource: 'conflict', conflictingNextHearing: '2027-01-09' }],
  ['a failed SMS', { hasUnnotifiedClient: true }],
])('drops the badge of %s once the case awaits a date', (description, fields) => {
  expect(getBadge({ cnr: null, effectiveNextHearing: '2027-01-08', ...fields })).toBeNull();
});

it('warns of the court’s coming date after the advocate’s own has passed', () => {
  expect(getBadge({ nextDateSource: 'advocate', effectiveNextHearing: '2027-01-08', nextHearing: '2027-01-11' }).label).toBe('Two dates');
});

it('does not call the owner’s date a fellow advocate’s own', () => {
  expect(getBadge({ role: 'advocate', nextDateSource: 'advocate', effectiveNextHearing: '2027-01-18' }).label).toBe('Their date');
});
