import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCase, buildHearing, buildNote } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getCase } from '../../database/cases';
import { listNoteDrafts } from '../../database/noteDrafts';

const CASE = { caseId: 'case-1' };
const FIELD_LABEL = 'Note for Tue, 24 Nov 2026';

const openCase = async (caseFields) => {
  const { account } = await renderApp({ cases: [buildCase({ hearings: [buildHearing()], notes: [buildNote()], ...caseFields })] });
  if (caseFields?.role === 'advocate') await pressControl('tab', 'Shared');
  await pressControl('button', /O\.S\. 448\/2022/);
  return account;
};

const typeNote = async (text) => {
  await pressControl('button', /^Edit note/);
  fireEvent.changeText(await screen.findByLabelText(FIELD_LABEL), text);
};

it('keeps all of a paste over the limit and says how much to remove', async () => {
  await openCase();

  await typeNote('a'.repeat(5012));

  expect(await screen.findByText('Remove 12 characters to save.')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL).props.value).toHaveLength(5012);
});

it('saves 5,000 characters, counting an emoji as one', async () => {
  await openCase();
  await typeNote(`${'a'.repeat(4999)}🙏`);

  await pressControl('button', 'Save note');

  expect(await screen.findByText('Note saved.')).toBeOnTheScreen();
});

it('saves from the question that Back asks', async () => {
  await openCase();
  await typeNote('Cross PW2');

  await pressControl('button', 'Back');
  await pressControl('button', 'Save');

  expect(await screen.findByRole('button', { name: 'Edit note: Cross PW2' })).toBeOnTheScreen();
});

it('deletes the draft on Discard', async () => {
  const { database } = await openCase();
  await typeNote('Cross PW2');

  await pressControl('button', 'Back');
  await pressControl('button', 'Discard');

  await screen.findByRole('button', { name: 'Edit note: Bring the sale deed' });
  expect(await listNoteDrafts(database, CASE)).toEqual([]);
});

it('deletes a note after confirmation', async () => {
  const { database } = await openCase();
  await pressControl('button', /^Edit note/);
  await pressControl('button', 'Delete note');
  await screen.findByText('Delete this note?');

  await pressControl('button', 'Delete note');

  await screen.findByText('Note deleted.');
  expect((await getCase(database, CASE)).notes).toEqual([]);
});

it('shows conflicting text until it is dismissed', async () => {
  await openCase({ notes: [buildNote({ text: '', conflictText: 'Ask for receipts' })] });
  await screen.findByText('Ask for receipts');

  await pressControl('button', 'Dismiss');
  await pressControl('button', 'Dismiss text');

  await waitFor(() => expect(screen.queryByText('Ask for receipts')).not.toBeOnTheScreen());
});

it('shows a fellow advocate the note without a way to edit it', async () => {
  await openCase({ role: 'advocate' });

  await screen.findByText('Bring the sale deed');

  expect(screen.queryByRole('button', { name: /note/i })).toBeNull();
});
