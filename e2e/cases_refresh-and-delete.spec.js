const { formatDate, getDateFromToday } = require('./support/dates');
const { chooseMenuItem, openApp, openCase, pressButton } = require('./support/preview');
const { updateCourtRecord } = require('./support/server');
const { expect, test } = require('./support/test');

test('Refresh shows the new date from the court', async ({ page, phone, advocate }) => {
  const { cnr } = await advocate.addCase();
  const nextHearing = getDateFromToday(40);
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await updateCourtRecord(cnr, { nextHearing });

  await pressButton(phone, 'Refresh');

  await expect(phone.getByText(formatDate(nextHearing)).first()).toBeVisible();
});

test('Refresh keeps the saved date when eCourts is down', async ({ page, phone, advocate }) => {
  const { cnr, nextHearing } = await advocate.addCase();
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await updateCourtRecord(cnr, { failure: 'unavailable' });

  await pressButton(phone, 'Refresh');

  await expect(phone.getByText('Last check failed')).toBeVisible();
  await expect(phone.getByText(formatDate(nextHearing)).first()).toBeVisible();
});

test('a deleted case leaves the phone and the server', async ({ page, phone, advocate }) => {
  const { id } = await advocate.addCase();
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');

  await chooseMenuItem(phone, 'Case menu', 'Delete case');
  await pressButton(phone, 'Delete case');

  await expect(phone.getByRole('heading', { name: 'Start your diary' })).toBeVisible();
  await expect(() => expect(advocate.getCase(id)).rejects.toThrow('status=404')).toPass();
});
