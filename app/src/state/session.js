import { useAtomValue, useStore } from 'jotai';
import { useCallback, useMemo } from 'react';
import { updateUser } from '../services/account';
import { requestSignInCode, verifySignInCode } from '../services/session';
import { useDevice } from './device';
import { accountAtom, deleteAccount, reloadUser, restoreSession, sessionAtom, signOut, startSession, userAtom } from './sessionLifecycle';

/** Returns `{status: 'loading' | 'signedOut' | 'signedIn' | 'failed', error, expiredEmail}`. `expiredEmail` is set after a 401. */
export const useSession = () => useAtomValue(sessionAtom);

export const useSessionActions = () => {
  const store = useStore();
  const device = useDevice();
  return useMemo(
    () => ({
      restoreSession: () => restoreSession(store, device),
      requestCode: (email) => requestSignInCode(device, email),
      verifyCode: async (email, code) => startSession(store, device, await verifySignInCode(device, email, code)),
      startSession: (session) => startSession(store, device, session),
      signOut: () => signOut(store),
      deleteAccount: () => deleteAccount(store),
    }),
    [store, device]
  );
};

/** Returns `{userId, storageId, database, api, sync, uploads, device, token}`, the same object for a whole session. */
export const useAccount = () => useAtomValue(accountAtom);

export const useUser = () => useAtomValue(userAtom);

/** Returns the function that changes `name`, `digestTime` or `calendarSync`, offline too. */
export const useUpdateUser = () => {
  const store = useStore();
  const account = useAccount();
  return useCallback(
    async (changes) => {
      await updateUser(account, changes);
      await reloadUser(store, account);
    },
    [store, account]
  );
};
