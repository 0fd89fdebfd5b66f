import { saveCaseAlias } from '../database/cases';
import { rebuildDerivedRows } from '../database/derivedTables';
import { moveNoteDrafts } from '../database/noteDrafts';
import { moveLocalFiles } from '../database/localFiles';
import { deleteMutations, insertMutations, listCaseMutations } from '../database/outbox';
import { deleteServerCases } from '../database/serverCases';
import { RECORD_COLLECTIONS } from './sendMutation';

/**
 * Moves the unsent notes, adjournments, clients and files of the queued case `caseId` to the case `replacementId`.
 * An update or deletion of the case itself keeps its id, so that it cannot erase the other case.
 */
export const replaceCase = async (tx, caseId, replacementId) => {
  const mutations = await listCaseMutations(tx, [caseId]);
  const recordMutations = mutations.filter(({ type }) => type in RECORD_COLLECTIONS);
  const movedMutations = recordMutations.map((mutation) => ({ ...mutation, caseId: replacementId }));
  await deleteMutations(tx, recordMutations);
  await insertMutations(tx, movedMutations);
  await moveNoteDrafts(tx, caseId, replacementId);
  await moveLocalFiles(tx, caseId, replacementId);
  await deleteServerCases(tx, [caseId]);
  await saveCaseAlias(tx, caseId, replacementId);
  await rebuildDerivedRows(tx, [caseId, replacementId]);
};
