import { createTestAccount } from '../../test/account';
import { buildCase, buildNote } from '../../test/factories';
import { getCase } from '../database/cases';
import { listNoteDrafts } from '../database/noteDrafts';
import { listMutations } from '../database/outbox';
import { addCaseByCnr, correctCnr, deleteCase } from './cases';
import { mergeNoteConflict, saveNote, saveNoteDraft } from './notes';

const CASE = { caseId: 'case-1' };
const DRAFT = { ...CASE, hearingDate: '2026-11-24', text: 'Cross PW2', baseText: '' };

const createAccountWithDraft = async () => {
  const account = await createTestAccount({ cases: [buildCase(), buildCase({ id: 'case-2', cnr: 'KAZZ010000992022' })] });
  await saveNoteDraft(account, DRAFT);
  return account;
};

it('deletes the draft when its note is saved', async () => {
  const account = await createAccountWithDraft();

  await saveNote(account, DRAFT);

  expect(await listNoteDrafts(account.database, CASE)).toEqual([]);
});

it.each([
  ['case-1', 0],
  ['case-2', 1],
])('after deleting %s, case-1 has %i drafts', async (caseId, expectedDraftCount) => {
  const account = await createAccountWithDraft();

  await deleteCase(account, { caseId });

  expect(await listNoteDrafts(account.database, CASE)).toHaveLength(expectedDraftCount);
});

it('moves the draft to the case that replaces a queued one', async () => {
  const account = await createTestAccount();
  const queuedId = await addCaseByCnr(account, { cnr: 'KAZZ010000112022' });
  await saveNoteDraft(account, { ...DRAFT, caseId: queuedId });

  const caseId = await correctCnr(account, { caseId: queuedId, cnr: 'KAZZ010000122022' });

  expect(await listNoteDrafts(account.database, { caseId })).toMatchObject([{ text: 'Cross PW2' }]);
});

it('does not overwrite a pulled version with text that the user left unchanged', async () => {
  const account = await createTestAccount({ cases: [buildCase({ notes: [buildNote({ text: 'Pulled' })] })] });

  await saveNote(account, { ...DRAFT, text: 'Opened', baseText: 'Opened' });

  expect(await listMutations(account.database)).toEqual([]);
});

it('appends the conflicting text to the note', async () => {
  const account = await createTestAccount({ cases: [buildCase({ notes: [buildNote({ text: 'Mine', conflictText: 'Theirs' })] })] });

  await mergeNoteConflict(account, { ...CASE, hearingDate: '2026-11-24' });

  expect((await getCase(account.database, CASE)).notes).toMatchObject([{ text: 'Mine\n\nTheirs', conflictText: '' }]);
});
