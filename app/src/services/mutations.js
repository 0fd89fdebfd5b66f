import { rebuildDerivedRows } from '../database/derivedTables';
import { deleteMutations, findMutation, listCaseMutations, setMutationError } from '../database/outbox';
import { commitEdit } from './edits';

const changeMutation = (account, mutationId, change) =>
  commitEdit(account, async (tx) => {
    const mutation = await findMutation(tx, mutationId);
    if (!mutation) return;
    await change(tx, mutation);
    await rebuildDerivedRows(tx, [mutation.caseId]);
  });

/** Sends a rejected or delayed mutation again, and resolves after the attempt. */
export const retryMutation = async (account, { mutationId }) => {
  await changeMutation(account, mutationId, (tx) => setMutationError(tx, mutationId, null));
  await account.sync.syncNow();
};

/** Drops a mutation, which restores the server's value. Discarding a create also drops the edits made to that case. */
export const discardMutation = (account, { mutationId }) =>
  changeMutation(account, mutationId, async (tx, mutation) => {
    const mutations = mutation.type === 'createCase' ? await listCaseMutations(tx, [mutation.caseId]) : [mutation];
    await deleteMutations(tx, mutations);
  });
