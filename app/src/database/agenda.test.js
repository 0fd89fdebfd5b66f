import { createTestAccount } from '../../test/account';
import { buildAdjournment, buildCase, buildHearing } from '../../test/factories';
import { countCasesByDay, listCasesOnDay } from './agenda';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

it('counts a case once on each day that it was or will be heard', async () => {
  const hearings = [buildHearing({ date: '2027-01-02' }), buildHearing({ date: '2027-01-05' })];
  const { database } = await createTestAccount({ cases: [buildCase({ hearings, lastHearingDate: '2027-01-05', nextHearing: '2027-01-31' })] });

  expect(await countCasesByDay(database, JANUARY)).toEqual({ '2027-01-02': 1, '2027-01-05': 1, '2027-01-31': 1 });
});

it('lists a conflict on both days', async () => {
  const adjournments = [buildAdjournment({ kind: 'moved', nextDate: '2027-01-25' })];
  const { database } = await createTestAccount({ cases: [buildCase({ adjournments, nextHearing: '2027-01-20' })] });

  expect(await countCasesByDay(database, JANUARY)).toEqual({ '2027-01-20': 1, '2027-01-25': 1 });
});

it('lists a shared case unless the user owns its CNR', async () => {
  const { database } = await createTestAccount({
    cases: [
      buildCase({ id: 'own' }),
      buildCase({ id: 'duplicate', role: 'advocate' }),
      buildCase({ id: 'shared', role: 'advocate', cnr: 'KAZZ010000992022', caseNumber: '99' }),
    ],
  });

  const rows = await listCasesOnDay(database, { date: '2027-01-11' });

  expect(rows.map(({ id }) => id)).toEqual(['shared', 'own']);
});
