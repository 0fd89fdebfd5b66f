import { refreshReminders, waitForReminders } from '../services/reminders/reminders';
import { restoreAccount } from './sessionLifecycle';

/** The work of one background fetch. It shares the session in the app's jotai `store`, so that an account never has two sync engines. */
export const syncInBackground = async (store, device) => {
  const account = await restoreAccount(store, device);
  if (!account) return;
  // Pushes come first, because the system can end the task during a long pull.
  await refreshReminders(account);
  await account.sync.syncNow();
  await waitForReminders(account);
};
