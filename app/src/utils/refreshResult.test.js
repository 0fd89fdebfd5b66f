import { buildCase } from '../../test/factories';
import { describeRefreshResult } from './refreshResult';

const PREVIOUS_CASE = buildCase({ isFetched: true, nextHearing: '2099-01-12' });

it.each([
  ['the same date', { nextHearing: '2099-01-12' }, 'Up to date with eCourts.'],
  ['a new date', { nextHearing: '2099-01-13' }, 'eCourts now shows Tue, 13 Jan 2099.'],
  ['a past date', { nextHearing: '2024-01-13', effectiveNextHearing: '2024-01-13' }, 'eCourts has no next date yet.'],
  ['a disposal', { status: 'disposed', nextHearing: null }, 'eCourts shows this case as disposed.'],
])('reports %s', (description, refreshedFields, expectedText) => {
  expect(describeRefreshResult(PREVIOUS_CASE, buildCase(refreshedFields))).toBe(expectedText);
});
