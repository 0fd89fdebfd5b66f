import { createTestAccount } from '../../test/account';
import { buildAdjournment, buildCase } from '../../test/factories';
import { countCasesByDay } from '../database/agenda';
import { getCase } from '../database/cases';
import { acceptCourtDate, keepAdvocateDate, moveDay, removeAdjournment, saveAdjournment } from './adjournments';

const CASE = { caseId: 'case-1' };
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const CONFLICT = buildCase({ nextHearing: '2027-03-01', adjournments: [buildAdjournment({ nextDate: '2027-02-15' })] });

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T06:00:00Z')));
afterEach(() => jest.restoreAllMocks());

it("keeps a case on today's list after its next date is entered", async () => {
  const account = await createTestAccount({ cases: [buildCase({ nextHearing: '2027-01-11' })] });

  await saveAdjournment(account, { ...CASE, nextDate: '2027-02-15' });

  expect(await countCasesByDay(account.database, YEAR)).toEqual({ '2027-01-11': 1, '2027-02-15': 1 });
});

it("returns to the court's date when the adjournment is removed", async () => {
  const account = await createTestAccount({ cases: [buildCase({ adjournments: [buildAdjournment()] })] });

  await removeAdjournment(account, { ...CASE, hearingDate: '2027-01-11' });

  expect(await getCase(account.database, CASE)).toMatchObject({ effectiveNextHearing: '2027-01-11', nextDateSource: 'court' });
});

it('moves the cases of a day to one new date', async () => {
  const account = await createTestAccount({ cases: ['case-1', 'case-2'].map((id) => buildCase({ id, nextHearing: '2027-01-14' })) });

  await moveDay(account, { caseIds: ['case-1', 'case-2'], nextDate: '2027-01-21' });

  expect(await countCasesByDay(account.database, YEAR)).toEqual({ '2027-01-21': 2 });
});

it("resolves a conflict with the court's date", async () => {
  const account = await createTestAccount({ cases: [CONFLICT] });

  await acceptCourtDate(account, CASE);

  expect(await getCase(account.database, CASE)).toMatchObject({ effectiveNextHearing: '2027-03-01', nextDateSource: 'court' });
});

it("resolves a conflict with the advocate's date", async () => {
  const account = await createTestAccount({ cases: [CONFLICT] });

  await keepAdvocateDate(account, CASE);

  expect(await getCase(account.database, CASE)).toMatchObject({ effectiveNextHearing: '2027-02-15', nextDateSource: 'advocate' });
});
