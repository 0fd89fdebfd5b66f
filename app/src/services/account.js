import { createApiClient } from '../api/client';
import { postAutoSmsRequest } from '../api/user';
import { insertMutations } from '../database/outbox';
import { getSyncValue, setSyncValue } from '../database/syncState';
import { createSyncEngine } from '../sync/syncEngine';
import { createUploadQueue } from '../sync/uploadQueue';
import { openAccountDatabase } from './accountStorage';
import { commitEdit } from './edits';

/** Opens the database of the session's user and returns the object that every service takes as its first argument. */
export const openAccount = async (device, { token, user, storageId = user.id }, onUnauthorized) => {
  const database = await openAccountDatabase(device, storageId);
  try {
    if (!(await getSyncValue(database, 'user'))) await setSyncValue(database, 'user', user);
    const api = createApiClient({ apiUrl: device.config.apiUrl, token, onUnauthorized });
    const sync = await createSyncEngine({ database, api });
    const account = { userId: user.id, storageId, database, api, sync, device, token };
    return { ...account, uploads: createUploadQueue(account) };
  } catch (error) {
    await database.close();
    throw error;
  }
};

/** Stops syncing and closes the database, keeping its data and outbox. */
export const closeAccount = ({ sync, uploads, database }) => {
  sync.stop();
  uploads.stop();
  return database.close();
};

/** Changes `name`, `digestTime` or `calendarSync`. Each field is its own mutation, so that it cannot undo another phone's change to the rest. */
export const updateUser = (account, changes) => {
  const mutations = Object.entries(changes).map(([name, value]) => ({
    caseId: null,
    type: 'updateUser',
    recordKey: name,
    payload: { [name]: value },
  }));
  return commitEdit(account, (tx) => insertMutations(tx, mutations));
};

export const requestAutoSms = async ({ api, sync }) => {
  await postAutoSmsRequest(api);
  await sync.syncNow();
};
