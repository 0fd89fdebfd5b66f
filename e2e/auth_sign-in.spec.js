const { openSettingsRow, signOut } = require('./support/account');
const { fillFields } = require('./support/forms');
const { getCaseRows, openApp, pressButton, setOffline } = require('./support/preview');
const { generateEmail, readSignInCode } = require('./support/server');
const { expect, test } = require('./support/test');

const requestCode = async (phone, email) => {
  await phone.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(phone, 'Email me a code');
};

const signInWithCode = async (phone, email) => {
  await requestCode(phone, email);
  const codeField = phone.getByRole('textbox', { name: 'Six-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await readSignInCode(email));
};

test('a first sign-in shows an empty list with the prompt to add a case by CNR', async ({ page, phone }) => {
  await page.goto('/');

  await signInWithCode(phone, generateEmail());

  await expect(phone.getByRole('heading', { name: 'Start your diary' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Add case by CNR' })).toBeVisible();
});

test('signing in offline says so, and Retry continues after reconnecting', async ({ page, phone }) => {
  await page.goto('/');
  await setOffline(page, true);
  await requestCode(phone, generateEmail());
  await expect(phone.getByText('Offline.')).toBeVisible();

  await setOffline(page, false);
  await phone.getByRole('button', { name: 'Retry' }).click();

  await expect(phone.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('signing out revokes the token', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);

  await signOut(phone);

  await expect(phone.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(() => expect(advocate.sendRequest('GET', '/me')).rejects.toThrow('status=401')).toPass();
});

test('a revoked token returns to Sign in, and the same account resumes', async ({ page, phone, advocate }) => {
  await advocate.addCase();
  await openApp(page, advocate);
  await advocate.sendRequest('POST', '/auth/signout');
  await page.reload();
  await expect(phone.getByText('Please sign in again.')).toBeVisible();

  await signInWithCode(phone, advocate.email);

  await expect(getCaseRows(phone, 'O.S. 448/2022')).toBeVisible();
});

test('signing up again after deleting the account starts empty', async ({ page, phone, advocate }) => {
  await advocate.addCase();
  await openApp(page, advocate);
  await openSettingsRow(phone, 'Delete account');
  await fillFields(phone, { 'Type DELETE to confirm': 'DELETE' });
  await pressButton(phone, 'Delete my account');

  await signInWithCode(phone, advocate.email);

  await expect(phone.getByRole('heading', { name: 'Start your diary' })).toBeVisible();
});
