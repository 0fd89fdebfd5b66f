const { openTab, pressButton } = require('./preview');

/** Gives `page` Chromium's virtual authenticator, which stands in for the phone's fingerprint prompt. */
const addVirtualAuthenticator = async (page) => {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasResidentKey: true, hasUserVerification: true, isUserVerified: true },
  });
};

const openSettingsRow = async (phone, title) => {
  await openTab(phone, 'Settings');
  await phone.getByRole('button', { name: new RegExp(`^${title}`) }).click();
};

const signOut = async (phone) => {
  await openSettingsRow(phone, 'Sign out');
  await pressButton(phone.getByRole('alertdialog'), 'Sign out');
};

module.exports = { addVirtualAuthenticator, openSettingsRow, signOut };
