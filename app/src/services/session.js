import { postSignInCode, postSignInCodeRequest, postSignOut } from '../api/auth';
import { createApiClient } from '../api/client';
import { getAccountDirectory } from '../utils/filePaths';
import { clearRetainedAccount, resolveStorageId, saveRetainedAccount } from './accountStorage';
import { removeCalendar } from './reminders/calendarSync';
import { removeNotifications } from './reminders/pushes';
import { waitForReminders } from './reminders/reminders';

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';
const EXPIRED_EMAIL_KEY = 'expiredEmail';

const createClient = ({ config }, token) => createApiClient({ apiUrl: config.apiUrl, token });

export const requestSignInCode = (device, email) => postSignInCodeRequest(createClient(device), email);

/** Returns the session, `{token, user}`. */
export const verifySignInCode = (device, email, code) => postSignInCode(createClient(device), email, code);

/** Returns the saved `{token, user, storageId}`, or null. */
export const loadSession = async ({ secureStorage }) => JSON.parse(await secureStorage.get(SESSION_KEY));

export const saveSession = async (device, { token, user }) => {
  const { secureStorage, settingsStorage } = device;
  const storageId = await resolveStorageId(device, createClient(device, token), user);
  // An expired session keeps its notifications, which another account must not see.
  if ((await loadExpiredEmail(device)) !== user.email) await removeNotifications({ device }).catch(console.warn);
  // One value holds both, so that an interrupted write cannot pair a token with another user's database.
  await secureStorage.set(SESSION_KEY, JSON.stringify({ token, user, storageId }));
  await settingsStorage.remove(EXPIRED_EMAIL_KEY);
  await clearRetainedAccount(device, user.email);
};

/** Forgets a token that the server refused. The account's data stays for its next sign-in. */
export const expireSession = async (account, email) => {
  await saveRetainedAccount(account, email);
  await account.device.secureStorage.remove(SESSION_KEY);
  await account.device.settingsStorage.set(EXPIRED_EMAIL_KEY, email);
};

export const loadExpiredEmail = ({ settingsStorage }) => settingsStorage.get(EXPIRED_EMAIL_KEY);

const loadUnrevokedTokens = async ({ secureStorage }) => JSON.parse(await secureStorage.get(UNREVOKED_TOKENS_KEY)) ?? [];

const updateUnrevokedTokens = async (device, update) =>
  device.secureStorage.set(UNREVOKED_TOKENS_KEY, JSON.stringify(update(await loadUnrevokedTokens(device))));

/** Revokes the tokens of earlier sign-outs. A token that cannot be revoked now, offline for example, is kept for the next call. */
export const revokeSignedOutTokens = async (device) => {
  for (const token of await loadUnrevokedTokens(device)) {
    const isRevoked = await postSignOut(createClient(device, token)).then(
      () => true,
      (error) => error.status === 401
    );
    if (isRevoked) await updateUnrevokedTokens(device, (tokens) => tokens.filter((other) => other !== token));
  }
};

const stopSync = ({ sync }) => sync.stop();

const stopUploads = ({ uploads }) => uploads.stop();

const deleteDatabase = ({ database }) => database.delete();

const deleteFiles = (account) => account.device.files.remove(getAccountDirectory(account));

const removeSession = ({ device }) => device.secureStorage.remove(SESSION_KEY);

const queueTokenRevocation = ({ device, token }) => updateUnrevokedTokens(device, (tokens) => [...tokens, token]);

// Each step takes the account. A step that reads the database goes before deleteDatabase.
const SIGN_OUT_STEPS = [
  stopSync,
  stopUploads,
  waitForReminders,
  removeNotifications,
  removeCalendar,
  deleteDatabase,
  deleteFiles,
  removeSession,
  queueTokenRevocation,
];

/** Removes the account from the phone, without the network. A step that fails does not keep the others from running. */
export const removeAccountFromDevice = async (account) => {
  for (const runStep of SIGN_OUT_STEPS) {
    try {
      await runStep(account);
    } catch (error) {
      console.warn(`sign-out step ${runStep.name} failed`, error);
    }
  }
};
