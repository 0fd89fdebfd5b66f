// An account's database and files are named by its `storageId`: the id that its user had at the first sign-in on this phone.
import { fetchCasePage } from '../api/cases';
import { openDatabase } from '../database/database';
import { getSyncValue } from '../database/syncState';
import { getAccountDirectory } from '../utils/filePaths';

const getRetentionKey = (email) => `retainedAccount:${email}`;

export const openAccountDatabase = async (device, storageId) => openDatabase(await device.database.open(`peshi-${storageId}.sqlite`));

/** Records that the account's data stays on the phone for the next sign-in with `email`. */
export const saveRetainedAccount = ({ device, userId, storageId }, email) =>
  device.settingsStorage.set(getRetentionKey(email), JSON.stringify({ userId, storageId }));

export const clearRetainedAccount = (device, email) => device.settingsStorage.remove(getRetentionKey(email));

const hasDataToResend = async (database, api) => {
  const cursor = await getSyncValue(database, 'cursor');
  if (cursor === null) return true;
  try {
    await fetchCasePage(api, cursor);
    return false;
  } catch (error) {
    if (error.status !== 410) throw error;
    return true;
  }
};

/**
 * Returns the `storageId` for a sign-in of `user`. An email gets a new user id in two ways: a restored backup lacks its account,
 * and the phone then has the only copy of the data; or the account was deleted from another phone, and its data has to go too.
 */
export const resolveStorageId = async (device, api, user) => {
  const retainedAccount = JSON.parse(await device.settingsStorage.get(getRetentionKey(user.email)));
  if (!retainedAccount) return user.id;
  if (retainedAccount.userId === user.id) return retainedAccount.storageId;

  const database = await openAccountDatabase(device, retainedAccount.storageId);
  if (await hasDataToResend(database, api).finally(database.close)) return retainedAccount.storageId;

  await device.files.remove(getAccountDirectory(retainedAccount));
  await (await openAccountDatabase(device, retainedAccount.storageId)).delete();
  return user.id;
};
