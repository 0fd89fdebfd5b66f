import { createTestAccount, storeCases, syncOnce } from '../../test/account';
import { buildCase, buildHearing } from '../../test/factories';
import { findOwnCaseByCnr, getCase } from '../database/cases';
import { listMutations } from '../database/outbox';
import { searchCases } from '../database/search';
import { acknowledgeDateChange, addCaseByCnr, addManualCase, correctCnr, DuplicateCnrError, linkCnr, updateCase } from './cases';
import { getErrorMessage } from './errorMessages';
import { saveNote } from './notes';

const CNR = 'KAZZ010004482022';
const MISTYPED_CNR = 'KAZZ010004482023';

it('saves a previewed case with its record while offline', async () => {
  const account = await createTestAccount();
  const preview = { caseNumber: '448', nextHearing: '2027-01-11', hearings: [buildHearing({ business: 'PW1 examined.' })], orders: [] };

  const caseId = await addCaseByCnr(account, { cnr: CNR, preview });

  expect(await getCase(account.database, { caseId })).toMatchObject({
    effectiveNextHearing: '2027-01-11',
    hearings: [{ business: 'PW1 examined.' }],
  });
});

it('queues a CNR without a preview as pending fetch', async () => {
  const account = await createTestAccount();

  const caseId = await addCaseByCnr(account, { cnr: CNR });

  expect(await getCase(account.database, { caseId })).toMatchObject({ cnr: CNR, syncState: 'pending_fetch', isFetched: false });
});

it('returns the existing case for a duplicate CNR', async () => {
  const account = await createTestAccount({ cases: [buildCase({ id: 'case-1', cnr: CNR })] });

  expect(await addCaseByCnr(account, { cnr: CNR })).toBe('case-1');
});

it('keeps the notes of a case whose CNR is corrected', async () => {
  const account = await createTestAccount();
  const caseId = await addCaseByCnr(account, { cnr: MISTYPED_CNR });
  await saveNote(account, { caseId, hearingDate: '2027-01-11', text: 'Cross PW2' });

  await correctCnr(account, { caseId, cnr: CNR });

  expect(await getCase(account.database, { caseId })).toMatchObject({ cnr: CNR, notes: [{ text: 'Cross PW2' }] });
  expect(await findOwnCaseByCnr(account.database, { cnr: MISTYPED_CNR })).toBeNull();
});

it("saves a manual case's first date as the advocate's", async () => {
  const account = await createTestAccount();

  const caseId = await addManualCase(account, { petitioner: 'Geeta', nextDate: '2099-02-15' });

  expect(await getCase(account.database, { caseId })).toMatchObject({ effectiveNextHearing: '2099-02-15', nextDateSource: 'advocate' });
});

it('makes an edited label searchable', async () => {
  const account = await createTestAccount({ cases: [buildCase()] });

  await updateCase(account, { caseId: 'case-1', label: 'Orchard partition' });

  expect((await searchCases(account.database, { query: 'orchard' })).rows).toMatchObject([{ id: 'case-1' }]);
});

it('refuses to edit a shared case', async () => {
  const account = await createTestAccount({ cases: [buildCase({ role: 'advocate' })] });

  await expect(updateCase(account, { caseId: 'case-1', label: 'Mine' })).rejects.toThrow('read-only');

  expect(await listMutations(account.database)).toEqual([]);
});

it('refuses to link a CNR that another case has', async () => {
  const account = await createTestAccount({ cases: [buildCase({ cnr: CNR }), buildCase({ id: 'manual', cnr: null })] });

  await expect(linkCnr(account, { caseId: 'manual', cnr: CNR })).rejects.toThrow(DuplicateCnrError);
});

it('tells the user when the corrected CNR is already in the diary', async () => {
  const account = await createTestAccount({ cases: [buildCase({ cnr: CNR }), buildCase({ id: 'mistyped', cnr: MISTYPED_CNR })] });

  const message = await correctCnr(account, { caseId: 'mistyped', cnr: CNR }).catch(getErrorMessage);

  expect(message).toBe('This CNR is already in your diary.');
});

it('leaves a case manual when the server rejects its CNR', async () => {
  const account = await createTestAccount({ cases: [buildCase({ cnr: null })] });
  await linkCnr(account, { caseId: 'case-1', cnr: MISTYPED_CNR });
  account.fakeApi.setResponse('PUT /cases/case-1', { status: 404 });

  await syncOnce(account);

  expect(await getCase(account.database, { caseId: 'case-1' })).toMatchObject({ cnr: null });
});

it.each([
  { dateChangedAt: '2027-01-05T00:00:00.000Z', expected: false },
  { dateChangedAt: '2027-01-06T00:00:00.000Z', expected: true },
])('has dateChanged=$expected for the change of $dateChangedAt after an offline acknowledgement', async ({ dateChangedAt, expected }) => {
  const account = await createTestAccount({ cases: [buildCase({ dateChanged: true, dateChangedAt: '2027-01-05T00:00:00.000Z' })] });
  await acknowledgeDateChange(account, { caseId: 'case-1' });

  await storeCases(account, [buildCase({ dateChanged: true, dateChangedAt })]);

  expect((await getCase(account.database, { caseId: 'case-1' })).dateChanged).toBe(expected);
});
