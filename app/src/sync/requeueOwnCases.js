import { rebuildDerivedRows } from '../database/derivedTables';
import { requeueOwnAttachments } from '../database/localFiles';
import { deleteMutations, insertMutations, listAllMutations } from '../database/outbox';
import { listOwnServerCases } from '../database/serverCases';
import { setSyncValue } from '../database/syncState';
import { getEditableFieldNames, OWNER_FIELDS } from '../utils/caseFields';
import { pickFields } from '../utils/objects';

const buildHeaderMutations = (courtCase) => {
  const { cnr, updatedAt, createdAt } = courtCase;
  const fields = pickFields(courtCase, getEditableFieldNames(courtCase));
  const create = { type: 'createCase', payload: cnr ? { cnr } : { ...fields, nextHearing: courtCase.nextHearing } };
  // `cnr` links the case again if the backup has it as a manual case.
  const update = { type: 'updateCase', payload: { ...fields, ...(cnr && { cnr }), updatedAt: updatedAt ?? createdAt } };
  const hasOwnerEdit = !cnr || updatedAt !== createdAt || OWNER_FIELDS.some((name) => courtCase[name]);
  return hasOwnerEdit ? [create, update] : [create];
};

// `conflictText` cannot be written, so it is sent as an older edit, which the server keeps as the losing text.
const buildNoteMutations = ({ hearingDate, text, conflictText, updatedAt }) => {
  const losingVersions = conflictText ? [{ text: conflictText, updatedAt: new Date(Date.parse(updatedAt) - 1).toISOString() }] : [];
  const versions = [...losingVersions, { text, updatedAt }];
  return versions.map((version) => ({ type: 'saveNote', recordKey: hearingDate, payload: { ...version, baseUpdatedAt: null } }));
};

// Each record keeps its edit time, so that it loses to a newer version from another phone.
const buildRecordMutations = ({ notes, adjournments, clients }) => [
  ...notes.flatMap(buildNoteMutations),
  ...adjournments.map(({ hearingDate, ...payload }) => ({ type: 'saveAdjournment', recordKey: hearingDate, payload })),
  ...clients.map(({ id, ...payload }) => ({ type: 'saveClient', recordKey: id, payload })),
];

const buildCaseMutations = (courtCase) =>
  [...buildHeaderMutations(courtCase), ...buildRecordMutations(courtCase)].map((mutation) => ({ ...mutation, caseId: courtCase.id }));

/**
 * Queues everything that the user owns and resets the cursor, after the server was restored from a backup.
 * The mutations already in the outbox follow, all as pending: the server may have rejected one only because it had lost the case.
 */
export const requeueOwnCases = (database) =>
  database.transaction(async (tx) => {
    const cases = await listOwnServerCases(tx);
    const unsentMutations = await listAllMutations(tx);
    await deleteMutations(tx, unsentMutations);
    await insertMutations(tx, [...cases.flatMap(buildCaseMutations), ...unsentMutations]);
    await rebuildDerivedRows(tx, [...new Set(unsentMutations.map(({ caseId }) => caseId))]);
    await requeueOwnAttachments(tx);
    await setSyncValue(tx, 'cursor', null);
  });
