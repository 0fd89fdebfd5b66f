import { createTestAccount } from '../../test/account';
import { buildAdjournment, buildCase } from '../../test/factories';
import { countCases, listCases } from './caseList';

const PARAMS = { role: 'owner', today: '2027-01-11' };
const PAST_ADJOURNMENT = buildAdjournment({ hearingDate: '2026-12-01', replacedCourtDate: '2026-12-01', nextDate: '2027-01-05' });
const CASES = [
  buildCase({ id: 'past', nextHearing: '2027-01-08' }),
  buildCase({ id: 'undated', nextHearing: null }),
  buildCase({ id: 'conflict', nextHearing: '2027-01-20', adjournments: [PAST_ADJOURNMENT] }),
  buildCase({ id: 'tomorrow', nextHearing: '2027-01-12' }),
  buildCase({ id: 'today', nextHearing: '2027-01-11' }),
  buildCase({ id: 'unfetched', nextHearing: null, caseNumber: '', petitioner: '', lastSyncedAt: null }),
  buildCase({ id: 'disposed-2025', status: 'disposed', decisionDate: '2025-03-01' }),
  buildCase({ id: 'disposed-2026', status: 'disposed', decisionDate: '2026-03-01' }),
  buildCase({ id: 'shared', role: 'advocate' }),
];

it.each([
  [{ filter: 'pending' }, ['unfetched', 'today', 'tomorrow', 'conflict', 'past', 'undated']],
  [{ filter: 'pending', limit: 2 }, ['unfetched', 'today']],
  [{ filter: 'pending', role: 'advocate' }, ['shared']],
  [{ filter: 'awaited' }, ['past', 'undated']],
  [{ filter: 'disposed' }, ['disposed-2026', 'disposed-2025']],
])('lists %j in order', async (params, expectedIds) => {
  const { database } = await createTestAccount({ cases: CASES });

  const rows = await listCases(database, { ...PARAMS, ...params });

  expect(rows.map(({ id }) => id)).toEqual(expectedIds);
});

it('counts each filter and section', async () => {
  const { database } = await createTestAccount({ cases: CASES });

  expect(await countCases(database, PARAMS)).toEqual({ pending: 6, awaited: 2, disposed: 2, today: 1, tomorrow: 1, later: 1, unfetched: 1 });
});
