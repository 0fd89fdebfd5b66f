const { chooseMenuItem, getCaseRows, openApp, openCase, openTab, pressButton, setOffline } = require('../support/preview');
const { createCourtRecord, generateCnr, generateEmail, updateCourtRecord } = require('../support/server');
const { expect, test } = require('../support/test');
const { captureScreen, getSeededAdvocate } = require('./capture');

test('sign in', async ({ page, phone }) => {
  await page.goto('/');
  await phone.getByRole('textbox', { name: 'Email' }).fill(generateEmail());
  await captureScreen(page, 'sign-in');

  await setOffline(page, true);
  await pressButton(phone, 'Email me a code');
  await expect(phone.getByText('Offline.')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');

  await setOffline(page, false);
  await pressButton(phone, 'Email me a code');
  await phone.getByRole('textbox', { name: 'Six-digit code' }).fill('000000');
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('empty list and add case', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await expect(phone.getByText('Start your diary')).toBeVisible();
  await captureScreen(page, 'cases-empty');
  await openTab(phone, 'Shared');
  await captureScreen(page, 'cases-shared-empty');
  await openTab(phone, 'Mine');

  await pressButton(phone, 'Add case by CNR');
  const cnrField = phone.getByRole('textbox', { name: 'CNR number' });
  await cnrField.fill('KAMS02004481202');
  await captureScreen(page, 'add-case-invalid');
  await cnrField.fill(await createCourtRecord());
  await expect(phone.getByText('On record')).toBeVisible();
  await captureScreen(page, 'add-case-preview');

  const failingCnr = await createCourtRecord();
  await updateCourtRecord(failingCnr, { failure: 'unavailable' });
  await cnrField.fill(failingCnr);
  await expect(phone.getByText('You can save the CNR now.')).toBeVisible();
  await captureScreen(page, 'add-case-source-down');

  await setOffline(page, true);
  await cnrField.fill(generateCnr());
  await captureScreen(page, 'add-case-offline');
  await pressButton(phone, 'Save');
  await expect(phone.getByText('CNR saved.')).toBeVisible();
  await captureScreen(page, 'case-pending-fetch');
  await setOffline(page, false);
  await expect(phone.getByText('Check the CNR')).toBeVisible();
  await captureScreen(page, 'case-not-found');
});

test('first sync', async ({ page, phone, advocate }) => {
  await page.route('/api/cases*', () => {});
  await openApp(page, advocate);
  await captureScreen(page, 'cases-loading');

  await page.route('/api/cases*', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(phone.getByText('Couldn’t sync.')).toBeVisible();
  await captureScreen(page, 'cases-sync-error');
});

test('case list and case', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await expect(getCaseRows(phone, 'O.S.').first()).toBeVisible();
  await captureScreen(page, 'cases');

  await openCase(phone, 'O.S. 448/2022');
  await captureScreen(page, 'case-hearings');
  await pressButton(phone, 'Details');
  await captureScreen(page, 'case-details');
  await pressButton(phone, 'Back');
  await chooseMenuItem(phone, 'Case menu', 'Delete case');
  await captureScreen(page, 'case-delete');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Back');

  await phone.getByRole('radio', { name: 'Date awaited' }).click();
  await captureScreen(page, 'cases-date-awaited');
  await phone.getByRole('radio', { name: 'Disposed' }).click();
  await captureScreen(page, 'cases-disposed');
});

test('search', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await expect(getCaseRows(phone, 'O.S.').first()).toBeVisible();
  await setOffline(page, true);

  await pressButton(phone, 'Search in: All fields');
  await captureScreen(page, 'search-fields');
  await phone.getByRole('menuitem', { name: 'Petitioner' }).click();
  await phone.getByRole('textbox', { name: 'Search cases' }).fill('laxmi');
  await captureScreen(page, 'search-offline');
  await phone.getByRole('textbox', { name: 'Search cases' }).fill('zachariah');
  await captureScreen(page, 'search-no-results');
});
