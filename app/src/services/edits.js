import { readLocalCase } from '../database/cases';
import { rebuildDerivedRows } from '../database/derivedTables';
import { insertMutations, listCaseMutations } from '../database/outbox';

/** Runs `edit(tx)` in one transaction, then starts a sync without waiting for it. */
export const commitEdit = async ({ database, sync }, edit) => {
  const result = await database.transaction(edit);
  sync.requestSync();
  return result;
};

const enqueueMutations = async (tx, mutations) => {
  const caseIds = mutations.map(({ caseId }) => caseId);
  await insertMutations(tx, mutations);
  await rebuildDerivedRows(tx, caseIds);
};

export const enqueueMutation = (tx, mutation) => enqueueMutations(tx, [mutation]);

export const readOwnCase = async (tx, caseId) => {
  const courtCase = await readLocalCase(tx, caseId);
  if (courtCase?.role !== 'owner') throw new Error(`case caseId=${caseId} does not exist or is read-only`);
  return courtCase;
};

/** Returns the time for an edit of `courtCase`: later than every version that the user has seen, even when the clock was set back. */
const getEditTime = async ({ sync }, tx, courtCase) => {
  const mutations = await listCaseMutations(tx, [courtCase.id]);
  const versions = [courtCase, ...courtCase.notes, ...courtCase.adjournments, ...courtCase.clients, ...mutations.map(({ payload }) => payload)];
  const earliestTimes = versions.filter(({ updatedAt }) => updatedAt).map(({ updatedAt }) => Date.parse(updatedAt) + 1);
  return new Date(Math.max(sync.getServerTime(), ...earliestTimes)).toISOString();
};

const buildEdit = async (account, tx, courtCase, mutation) => {
  const updatedAt = await getEditTime(account, tx, courtCase);
  return { ...mutation, caseId: courtCase.id, payload: { updatedAt, ...mutation.payload } };
};

/** Queues `mutation`, `{type, recordKey?, payload}`, for `courtCase`. `payload.updatedAt` defaults to the edit time. */
export const enqueueEdit = async (account, tx, courtCase, mutation) => enqueueMutation(tx, await buildEdit(account, tx, courtCase, mutation));

/** Queues `buildMutation(courtCase)` for each of the user's own `caseIds`, all or none. It returns null when nothing changes. */
export const editCases = (account, caseIds, buildMutation) =>
  commitEdit(account, async (tx) => {
    const edits = [];
    for (const caseId of caseIds) {
      const courtCase = await readOwnCase(tx, caseId);
      const mutation = buildMutation(courtCase);
      if (mutation) edits.push(await buildEdit(account, tx, courtCase, mutation));
    }
    await enqueueMutations(tx, edits);
  });

export const editCase = (account, caseId, buildMutation) => editCases(account, [caseId], buildMutation);
