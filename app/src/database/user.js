import { listUserMutations } from './outbox';
import { getSyncValue } from './syncState';

/** Returns the server's copy of the user with the unsent edits applied. */
export const getUser = (database) =>
  database.transaction(async (tx) => {
    const serverUser = await getSyncValue(tx, 'user');
    const mutations = await listUserMutations(tx);
    return mutations.reduce((user, { payload }) => ({ ...user, ...payload }), serverUser);
  });
