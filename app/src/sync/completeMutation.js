import { applyMutation } from '../database/applyMutation';
import { rebuildDerivedRows } from '../database/derivedTables';
import { deleteMutations, findMutation, listEarlierMutations } from '../database/outbox';
import { deleteServerCases, getServerCases, saveServerCases } from '../database/serverCases';
import { setSyncValue } from '../database/syncState';
import { replaceCase } from './replaceCase';
import { RECORD_COLLECTIONS } from './sendMutation';
import { storeServerCases } from './storeServerCases';

const getRecordType = ({ type }) => RECORD_COLLECTIONS[type] ?? type;

/** Deletes `mutation` and the rejected earlier versions of its record, which would otherwise hide the accepted one. */
const deleteAcceptedMutation = async (tx, mutation) => {
  const earlierMutations = await listEarlierMutations(tx, mutation);
  const supersededMutations = earlierMutations.filter((earlier) => getRecordType(earlier) === getRecordType(mutation));
  await deleteMutations(tx, [...supersededMutations, mutation]);
};

// A response never replaces a stored copy: it may come from a restored server, which lacks records that only this phone still holds.
// The server raises the case's revision even for a write that loses, so the next pull brings its result.
const updateServerCopy = async (tx, mutation, response) => {
  const caseId = mutation.type === 'createCase' ? response.id : mutation.caseId;
  const serverCase = (await getServerCases(tx, [caseId])).get(caseId);
  if (mutation.type === 'deleteCase') await deleteServerCases(tx, [caseId]);
  else if (serverCase) await saveServerCases(tx, [applyMutation(serverCase, mutation)]);
  else if (mutation.type === 'createCase') await storeServerCases(tx, [response]);
};

/** Moves the edit that the server accepted with `response` from the outbox into the server's copy. */
export const completeMutation = async (tx, mutation, response) => {
  const isWithdrawn = !(await findMutation(tx, mutation.id));
  if (isWithdrawn) return;

  if (mutation.type === 'updateUser') await setSyncValue(tx, 'user', response);
  else await updateServerCopy(tx, mutation, response);
  await deleteAcceptedMutation(tx, mutation);

  const isExistingCase = mutation.type === 'createCase' && response.id !== mutation.caseId;
  if (isExistingCase) await replaceCase(tx, mutation.caseId, response.id);
  else await rebuildDerivedRows(tx, [mutation.caseId]);
};
