const { formatDate, getDateFromToday } = require('./support/dates');
const { addClient, setSmsFailure } = require('./support/messaging');
const { openApp, openCase, openTab, pressButton } = require('./support/preview');
const { listMessages } = require('./support/server');
const { expect, test } = require('./support/test');

test.afterEach(() => setSmsFailure(false));

test('a client without an email gets the previewed SMS, which is logged', async ({ page, phone, advocate }) => {
  const nextHearing = getDateFromToday(10);
  const courtCase = await advocate.addCase({ nextHearing, desgname: 'XIII Additional Chief Judicial Magistrate, Mysuru' });
  const { mobile } = await addClient(advocate, courtCase.id);
  const expectedText = `Your case O.S. 448/2022 before XIII Additional CJM, Mysuru is listed on ${formatDate(nextHearing)}. - Adv. Meera Rao`;
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');

  await pressButton(phone, 'Notify client');
  await phone.getByRole('textbox', { name: 'Name' }).fill('Meera Rao');
  await pressButton(phone, 'Save');
  await expect(phone.getByRole('tab', { name: 'Email' })).toBeDisabled();
  await expect(phone.getByText(expectedText, { exact: true })).toBeVisible();
  await pressButton(phone, 'Send');

  await expect(phone.getByText('SMS sent', { exact: true })).toBeVisible();
  expect(await listMessages('sms', mobile)).toEqual([{ channel: 'sms', to: mobile, text: expectedText }]);
  expect((await advocate.getCase(courtCase.id)).messages).toMatchObject([{ channel: 'sms', auto: false, status: 'sent' }]);
});

test('the history shows a failed SMS and the email sent after it', async ({ page, phone, advocate }) => {
  await advocate.sendRequest('PUT', '/me', { name: 'Meera Rao' });
  const courtCase = await advocate.addCase();
  await addClient(advocate, courtCase.id, { email: 'kavitha@example.com' });
  await setSmsFailure(true);
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');

  await pressButton(phone, 'Notify client');
  await pressButton(phone, 'Send');
  await expect(phone.getByText('SMS failed', { exact: true })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Send again' })).toBeVisible();
  await openTab(phone, 'Email');
  await pressButton(phone, 'Send');
  await pressButton(phone, 'History');

  await expect(phone.getByRole('dialog', { name: 'Message history' })).toContainText(/Email sent.*SMS failed/);
});
