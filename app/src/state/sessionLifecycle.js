import { atom } from 'jotai';
import { deleteUser } from '../api/user';
import { getUser } from '../database/user';
import { closeAccount, openAccount } from '../services/account';
import { startReminders } from '../services/reminders/reminders';
import { expireSession, loadExpiredEmail, loadSession, removeAccountFromDevice, revokeSignedOutTokens, saveSession } from '../services/session';
import { addSyncTriggers } from '../sync/syncTriggers';

const INITIAL_SESSION = { status: 'loading', error: null, expiredEmail: null };

export const sessionAtom = atom(INITIAL_SESSION);
// The account and the user keep their values after sign-out, for the screens that render once more before they unmount.
export const accountAtom = atom(null);
export const userAtom = atom(null);
// The functions that remove the listeners of the signed-in account.
const unsubscribersAtom = atom([]);
const isDeletingAccountAtom = atom(false);
const isRestoringAtom = atom(false);

const setStatus = (store, status, details) => store.set(sessionAtom, { ...INITIAL_SESSION, status, ...details });

const isAccountActive = (store, account) => store.get(accountAtom) === account && store.get(unsubscribersAtom).length > 0;

const removeListeners = (store) => {
  store.get(unsubscribersAtom).forEach((unsubscribe) => unsubscribe());
  store.set(unsubscribersAtom, []);
};

export const reloadUser = async (store, { database }) => {
  const user = await getUser(database);
  if (JSON.stringify(user) !== JSON.stringify(store.get(userAtom))) store.set(userAtom, user);
};

const expireAccount = async (store, account) => {
  // Parallel requests each get a 401, and a late one can arrive after the next sign-in.
  if (!isAccountActive(store, account) || store.get(isDeletingAccountAtom)) return;
  const expiredEmail = store.get(userAtom).email;
  removeListeners(store);
  setStatus(store, 'signedOut', { expiredEmail });
  await Promise.all([closeAccount(account), expireSession(account, expiredEmail)]);
};

const activateSession = async (store, device, session) => {
  const account = await openAccount(device, session, () => expireAccount(store, account).catch(console.warn));
  await reloadUser(store, account);
  const unsubscribeFromUser = account.database.subscribe(['sync_state', 'outbox'], () => reloadUser(store, account).catch(console.warn));
  store.set(accountAtom, account);
  store.set(unsubscribersAtom, [unsubscribeFromUser, startReminders(account), addSyncTriggers(account)]);
  setStatus(store, 'signedIn');
};

export const restoreSession = async (store, device) => {
  // An error boundary or a new Android activity mounts the app again while the account is opening or open.
  if (store.get(isRestoringAtom) || store.get(sessionAtom).status === 'signedIn') return;
  store.set(isRestoringAtom, true);
  try {
    const session = await loadSession(device);
    if (session) await activateSession(store, device, session);
    else setStatus(store, 'signedOut', { expiredEmail: await loadExpiredEmail(device) });
  } catch (error) {
    setStatus(store, 'failed', { error });
  }
  store.set(isRestoringAtom, false);
  revokeSignedOutTokens(device).catch(console.warn);
};

const waitUntilRestored = (store) =>
  new Promise((resolve) => {
    const unsubscribe = store.sub(isRestoringAtom, () => {
      unsubscribe();
      resolve();
    });
  });

/** Restores the session outside React. Returns its account, or null when nobody is signed in. */
export const restoreAccount = async (store, device) => {
  await (store.get(isRestoringAtom) ? waitUntilRestored(store) : restoreSession(store, device));
  return store.get(sessionAtom).status === 'signedIn' ? store.get(accountAtom) : null;
};

export const startSession = async (store, device, session) => {
  await saveSession(device, session);
  await restoreSession(store, device);
};

export const signOut = async (store) => {
  const account = store.get(accountAtom);
  if (!isAccountActive(store, account)) return;
  removeListeners(store);
  await removeAccountFromDevice(account);
  setStatus(store, 'signedOut');
  revokeSignedOutTokens(account.device).catch(console.warn);
};

export const deleteAccount = async (store) => {
  // The token ends before the response arrives. A 401 in between would close the account and leave its data on the phone.
  store.set(isDeletingAccountAtom, true);
  try {
    await deleteUser(store.get(accountAtom).api);
    await signOut(store);
  } finally {
    store.set(isDeletingAccountAtom, false);
  }
};
