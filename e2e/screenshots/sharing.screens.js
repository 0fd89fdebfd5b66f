const { getDateFromToday } = require('../support/dates');
const { addClient, setSmsFailure } = require('../support/messaging');
const { chooseMenuItem, openApp, openCase, openTab, pressButton, setOffline } = require('../support/preview');
const { expect, test } = require('../support/test');
const { captureScreen, getSeededAdvocate } = require('./capture');

const LONG_EMAIL = 'venkatanarasimha.rajagopalachari@chambers-of-mysuru.example.com';
const LONG_NAME = 'SRI RAGHAVENDRA SWAMY EDUCATIONAL AND CHARITABLE TRUST REPRESENTED BY ITS MANAGING TRUSTEE';
const LONG_RECORD = { pet_name: LONG_NAME, res_name: 'ಚಿಕ್ಕಣ್ಣ ಗೌಡ', desgname: 'CCH28 XIV ADDL. CITY CIVIL AND SESSIONS JUDGE' };

const closeSheet = (phone) => phone.getByRole('button', { name: 'Close', exact: true }).click({ position: { x: 8, y: 8 } });

test.beforeEach(({ advocate }) => advocate.sendRequest('PUT', '/me', { name: 'Meera Rao' }));
test.afterEach(() => setSmsFailure(false));

test('notify client and the Share tab', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await openCase(phone, 'O.S. 448/2022');
  await pressButton(phone, 'Notify client');
  await captureScreen(page, 'notify');
  await pressButton(phone, 'History');
  await captureScreen(page, 'notify-history');
  await closeSheet(phone);
  await setOffline(page, true);
  await captureScreen(page, 'notify-offline');
  await closeSheet(phone);

  await openTab(phone, 'Share');
  await captureScreen(page, 'share-offline');
  await setOffline(page, false);
  await captureScreen(page, 'share');
  await pressButton(phone, 'Revoke share with farah.khan@example.com');
  await captureScreen(page, 'share-revoke');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Share with an advocate');
  await phone.getByRole('textbox', { name: 'Advocate’s email' }).fill('arjun.nair@example');
  await captureScreen(page, 'share-advocate');
  await pressButton(phone, 'Share');
  await captureScreen(page, 'share-advocate-invalid');
});

test('a case without clients or shares', async ({ page, phone, advocate }) => {
  await advocate.addCase();
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await pressButton(phone, 'Notify client');
  await captureScreen(page, 'notify-no-client');
  await closeSheet(phone);
  await openTab(phone, 'Share');
  await captureScreen(page, 'share-empty');
});

test('long names and a failed SMS', async ({ page, phone, advocate }) => {
  const courtCase = await advocate.addCase(LONG_RECORD);
  await addClient(advocate, courtCase.id, { name: LONG_NAME, email: LONG_EMAIL });
  await addClient(advocate, courtCase.id, { name: 'ಪುಟ್ಟಮ್ಮ' });
  await advocate.sendRequest('POST', `/cases/${courtCase.id}/shares`, { kind: 'advocate', granteeEmail: LONG_EMAIL });
  await setSmsFailure(true);
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await pressButton(phone, 'Notify client');
  await pressButton(phone, 'Send');
  await expect(phone.getByText('SMS failed', { exact: true })).toBeVisible();
  await captureScreen(page, 'notify-failed');
  await openTab(phone, 'Email');
  await captureScreen(page, 'notify-email');
  await phone.getByRole('button', { name: LONG_NAME }).click();
  await captureScreen(page, 'notify-choose-client');
  await closeSheet(phone);
  await closeSheet(phone);
  await openTab(phone, 'Share');
  await captureScreen(page, 'share-long-email');
});

test('a server without an SMS gateway', async ({ page, phone, advocate }) => {
  const courtCase = await advocate.addCase({ nextHearing: getDateFromToday(-2) });
  await addClient(advocate, courtCase.id);
  const user = await advocate.sendRequest('GET', '/me');
  await page.route('**/api/me', (route) => route.fulfill({ json: { ...user, capabilities: { ...user.capabilities, sms: false } } }));
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await pressButton(phone, 'Notify client');
  await captureScreen(page, 'notify-own-sms');
});

test('a read-only case', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await openTab(phone, 'Shared');
  await openCase(phone, 'C.C. 88/2025');
  await captureScreen(page, 'share-read-only');
  await chooseMenuItem(phone, 'Case menu', 'Leave shared case');
  await captureScreen(page, 'share-leave');
});

test('the client’s page', async ({ page, advocate }) => {
  const { cases } = await (await getSeededAdvocate()).sendRequest('GET', '/cases');
  await page.goto(cases.flatMap(({ shares }) => shares).find(({ url }) => url).url);
  await captureScreen(page, 'client-page');

  const courtCase = await advocate.addCase({ ...LONG_RECORD, nextHearing: getDateFromToday(-2) });
  const link = await advocate.sendRequest('POST', `/cases/${courtCase.id}/shares`, { kind: 'client_link' });
  await page.goto(link.url);
  await captureScreen(page, 'client-page-date-awaited');
  await advocate.sendRequest('DELETE', `/cases/${courtCase.id}/shares/${link.id}`);
  await page.reload();
  await captureScreen(page, 'client-page-revoked');
});
