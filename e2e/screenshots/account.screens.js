const { addVirtualAuthenticator, openSettingsRow } = require('../support/account');
const { fillFields } = require('../support/forms');
const { chooseMenuItem, openApp, openCase, openTab, pressButton, setOffline, setPanelOption } = require('../support/preview');
const { createCourtRecord } = require('../support/server');
const { expect, test } = require('../support/test');
const { captureScreen, getSeededAdvocate } = require('./capture');

test('clients', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await openCase(phone, 'O.S. 448/2022');
  await openTab(phone, 'Clients');
  await captureScreen(page, 'case-clients');

  await phone.getByRole('button', { name: '+91' }).first().click();
  await captureScreen(page, 'client-edit');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Add client');
  await fillFields(phone, { Name: 'La' });
  await captureScreen(page, 'client-suggestions');
  await pressButton(phone, 'Back');
  await captureScreen(page, 'unsaved-changes');
  await pressButton(phone, 'Discard');

  await chooseMenuItem(phone, 'Case menu', 'Edit case');
  await captureScreen(page, 'case-edit');
  await setPanelOption(page, 'Disk full', true);
  await pressButton(phone, 'Save');
  await captureScreen(page, 'case-edit-disk-full');
});

test('manual case', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await pressButton(phone, 'Add a case without a CNR');
  await fillFields(phone, { 'Case type': 'Arbitration', Number: '7', Year: '26' });
  await pressButton(phone, 'Save');
  await captureScreen(page, 'manual-case-invalid');

  await fillFields(phone, { Year: '2026', Court: 'Sole Arbitrator, Mysuru', Petitioner: 'Nandi Agencies', Respondent: 'Cauvery Mills' });
  await pressButton(phone, 'Save');
  await expect(phone.getByText('No CNR')).toBeVisible();
  await captureScreen(page, 'manual-case');
  await openTab(phone, 'Clients');
  await captureScreen(page, 'case-clients-empty');
  await pressButton(phone, 'Case menu');
  await captureScreen(page, 'case-menu');

  await phone.getByRole('menuitem', { name: 'Link a CNR' }).click();
  await fillFields(phone, { 'CNR number': await createCourtRecord() });
  await expect(phone.getByText('On record')).toBeVisible();
  await captureScreen(page, 'link-cnr');
});

test('sync', async ({ page, phone, advocate }) => {
  await advocate.addCase();
  const rejection = { status: 400, json: { code: 'invalid', detail: 'Enter a valid email address.' } };
  await page.route('/api/cases/*/clients/*', (route) => route.fulfill(rejection));
  await openApp(page, advocate);
  await openSettingsRow(phone, 'Sync');
  await captureScreen(page, 'sync-empty');
  await pressButton(phone, 'Back');

  await openTab(phone, 'Cases');
  await openCase(phone, 'O.S. 448/2022');
  await openTab(phone, 'Clients');
  await pressButton(phone, 'Add client');
  await fillFields(phone, { Name: 'Kavitha Shetty', Mobile: '9000000001', Email: 'kavitha@example.com' });
  await Promise.all([page.waitForResponse('/api/cases/*/clients/*'), pressButton(phone, 'Save')]);
  await setOffline(page, true);
  await chooseMenuItem(phone, 'Case menu', 'Edit case');
  await fillFields(phone, { Remarks: 'Certified copies applied for.' });
  await pressButton(phone, 'Save');
  await expect(phone.getByText('Case saved.')).toBeVisible();
  await pressButton(phone, 'Back');

  await openSettingsRow(phone, 'Sign out');
  await captureScreen(page, 'sign-out-unsent');
  await pressButton(phone, 'Cancel');
  await openSettingsRow(phone, 'Sync');
  await captureScreen(page, 'sync-changes');
});

test('passkeys and account deletion', async ({ page, phone, advocate }) => {
  await addVirtualAuthenticator(page);
  await openApp(page, advocate);
  await openSettingsRow(phone, 'Passkeys');
  await expect(phone.getByText('No passkeys yet')).toBeVisible();
  await captureScreen(page, 'passkeys-empty');
  await pressButton(phone, 'Add a passkey');
  await expect(phone.getByText('Passkey added.')).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'passkeys-offline');
  await setOffline(page, false);
  await pressButton(phone, 'Back');

  await openSettingsRow(phone, 'Delete account');
  await captureScreen(page, 'delete-account');
});

test('start-up failure', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await page.evaluate(() => localStorage.setItem('secure:session', 'corrupt'));
  await page.reload();
  await expect(phone.getByText('Your diary couldn’t be opened')).toBeVisible();
  await captureScreen(page, 'start-up-error');
});
