const { addVirtualAuthenticator, openSettingsRow, signOut } = require('./support/account');
const { getCaseRows, openApp, pressButton } = require('./support/preview');
const { expect, test } = require('./support/test');

const addPasskey = async (phone) => {
  await openSettingsRow(phone, 'Passkeys');
  await pressButton(phone, 'Add a passkey');
  await expect(phone.getByText('Passkey added.')).toBeVisible();
};

test.beforeEach(({ page }) => addVirtualAuthenticator(page));

test('a passkey added in Settings signs in without an email', async ({ page, phone, advocate }) => {
  await advocate.addCase();
  await openApp(page, advocate);
  await addPasskey(phone);
  await pressButton(phone, 'Back');
  await signOut(phone);

  await pressButton(phone, 'Sign in with a passkey');

  await expect(getCaseRows(phone, 'O.S. 448/2022')).toBeVisible();
});

test('a removed passkey is refused', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await addPasskey(phone);
  await pressButton(phone, 'Remove');
  await pressButton(phone, 'Remove passkey');
  await expect(phone.getByText('No passkeys yet')).toBeVisible();
  await pressButton(phone, 'Back');
  await signOut(phone);
  const verification = page.waitForResponse('/api/auth/passkey/verify');

  await pressButton(phone, 'Sign in with a passkey');

  expect(await (await verification).json()).toMatchObject({ code: 'passkey_unknown' });
  await expect(phone.getByRole('alert')).toBeVisible();
});

test('a prompt that yields no passkey points to the emailed code', async ({ page, phone }) => {
  await page.goto('/');

  await pressButton(phone, 'Sign in with a passkey');

  await expect(phone.getByText('No passkey was used.')).toBeVisible();
});

test('a phone without passkeys says so', async ({ page, phone }) => {
  await page.addInitScript(() => delete window.PublicKeyCredential);
  await page.goto('/');

  await pressButton(phone, 'Sign in with a passkey');

  await expect(phone.getByText('This phone doesn’t support passkeys.')).toBeVisible();
});
