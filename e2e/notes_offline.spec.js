const { formatDate } = require('./support/dates');
const { openApp, openCase, pressButton, setOffline, setPanelOption } = require('./support/preview');
const { expect, test } = require('./support/test');

const NOTE_TEXT = 'Carry the original sale deed.';

/** Opens the note editor on the last hearing of a new case, and returns that case. */
const openNoteEditor = async ({ page, phone, advocate }) => {
  const courtCase = await advocate.addCase();
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await pressButton(phone, `Add note, ${formatDate(courtCase.lastHearingDate)}`);
  return courtCase;
};

const getNoteField = (phone) => phone.getByRole('textbox', { name: 'Note for' });

test('a note added offline reaches the server after reconnecting', async ({ page, phone, advocate }) => {
  const { id, lastHearingDate } = await openNoteEditor({ page, phone, advocate });
  await setOffline(page, true);
  await getNoteField(phone).fill(NOTE_TEXT);
  await pressButton(phone, 'Save note');
  await expect(phone.getByRole('button', { name: `Edit note: ${NOTE_TEXT}` })).toBeVisible();
  expect((await advocate.getCase(id)).notes).toEqual([]);

  await setOffline(page, false);

  await expect.poll(() => advocate.getCase(id)).toMatchObject({ notes: [{ hearingDate: lastHearingDate, text: NOTE_TEXT }] });
});

test('typed text survives a restart of the app', async ({ page, phone, advocate }) => {
  await openNoteEditor({ page, phone, advocate });
  await getNoteField(phone).fill(NOTE_TEXT);
  // The timeline behind the editor shows the draft once the write has committed.
  await expect(phone.getByText('Draft, not saved yet')).toBeAttached();

  await page.reload();
  await openCase(phone, 'O.S. 448/2022');
  await phone.getByRole('button', { name: 'Draft, not saved yet' }).click();

  await expect(getNoteField(phone)).toHaveValue(NOTE_TEXT);
});

test('a full disk keeps the text for a second attempt', async ({ page, phone, advocate }) => {
  await openNoteEditor({ page, phone, advocate });
  await setPanelOption(page, 'Disk full', true);
  await getNoteField(phone).fill(NOTE_TEXT);
  await pressButton(phone, 'Save note');
  await expect(phone.getByText('This phone’s storage is full')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Save note' })).toHaveAttribute('aria-busy', 'false');

  await setPanelOption(page, 'Disk full', false);
  await pressButton(phone, 'Save note');

  await expect(phone.getByRole('button', { name: `Edit note: ${NOTE_TEXT}` })).toBeVisible();
});
