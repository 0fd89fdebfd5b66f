const { formatDate } = require('./support/dates');
const { chooseMenuItem, getCaseRows, getPhone, openApp, openCase, openTab, pressButton } = require('./support/preview');
const { generateEmail, signInToApi } = require('./support/server');
const { expect, test } = require('./support/test');

test.beforeEach(({ advocate }) => advocate.sendRequest('PUT', '/me', { name: 'Meera Rao' }));

test('a shared case is read-only for a second account, and disappears when revoked', async ({ page, phone, advocate, secondPage }) => {
  const granteeEmail = generateEmail();
  const secondPhone = getPhone(secondPage);
  await advocate.addCase();
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');

  await openTab(phone, 'Share');
  await pressButton(phone, 'Share with an advocate');
  await phone.getByRole('textbox', { name: 'Advocate’s email' }).fill(granteeEmail.toUpperCase());
  await pressButton(phone, 'Share');
  await expect(phone.getByText(`Shared with ${granteeEmail}.`)).toBeVisible();

  await openApp(secondPage, await signInToApi(granteeEmail));
  await openTab(secondPhone, 'Shared');
  await openCase(secondPhone, 'O.S. 448/2022');
  await expect(secondPhone.getByText('Read-only. Shared by Meera Rao')).toBeVisible();
  await expect(secondPhone.getByRole('tab', { name: /^(Clients|Share)$/ })).toHaveCount(0);
  await expect(secondPhone.getByRole('button', { name: /Enter next date|Notify client|Add note|Refresh/ })).toHaveCount(0);

  await pressButton(phone, `Revoke share with ${granteeEmail}`);
  await pressButton(phone, 'Revoke');

  await pressButton(secondPhone, 'Back to my cases');
  await expect(secondPhone.getByRole('tab', { name: 'Shared', selected: true })).toBeVisible();
  await expect(getCaseRows(secondPhone, 'O.S. 448/2022')).toHaveCount(0);
});

test('a fellow advocate leaves a shared case', async ({ page, phone, advocate }) => {
  const fellowAdvocate = await signInToApi();
  const courtCase = await advocate.addCase();
  await advocate.sendRequest('POST', `/cases/${courtCase.id}/shares`, { kind: 'advocate', granteeEmail: fellowAdvocate.email });
  await openApp(page, fellowAdvocate);
  await openTab(phone, 'Shared');
  await openCase(phone, 'O.S. 448/2022');

  await chooseMenuItem(phone, 'Case menu', 'Leave shared case');
  await pressButton(phone, 'Leave case');

  await expect(phone.getByText('You left the case.')).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Shared', selected: true })).toBeVisible();
  await expect(getCaseRows(phone, 'O.S. 448/2022')).toHaveCount(0);
  expect((await advocate.getCase(courtCase.id)).shares).toEqual([]);
});

test('a client link opens a page with the next date until it is revoked', async ({ page, phone, advocate, secondPage }) => {
  const courtCase = await advocate.addCase();
  const requestOrigins = new Set();
  secondPage.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');

  await openTab(phone, 'Share');
  await pressButton(phone, 'Create client link');
  const sharedText = await page.getByRole('list', { name: 'Sent to other apps' }).getByRole('listitem').innerText();
  const url = new URL(sharedText.match(/http\S+/)[0]);
  await secondPage.goto(url.href);

  await expect(secondPage.getByRole('banner')).toContainText(formatDate(courtCase.nextHearing));
  expect([...requestOrigins]).toEqual([url.origin]);

  await pressButton(phone, 'Revoke link');
  await pressButton(phone, 'Revoke');
  await expect(phone.getByText('Access revoked.')).toBeVisible();
  await secondPage.reload();

  await expect(secondPage.getByRole('heading', { name: 'This link is not available' })).toBeVisible();
});
