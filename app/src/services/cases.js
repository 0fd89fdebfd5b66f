import { v4 as createUuid } from 'uuid';
import { postCasePreview, postCaseRefresh } from '../api/cases';
import { findOwnCaseByCnr, readLocalCase } from '../database/cases';
import { deleteMutations, listCaseMutations } from '../database/outbox';
import { replaceCase } from '../sync/replaceCase';
import { getEditableFieldNames, OWNER_FIELDS } from '../utils/caseFields';
import { getToday } from '../utils/dates';
import { pickFields } from '../utils/objects';
import { buildAdjournmentMutation } from './adjournments';
import { listUnsentMutations, sendCaseRequest } from './caseRequests';
import { commitEdit, editCase, enqueueEdit, enqueueMutation, readOwnCase } from './edits';

/** The user already has the CNR as the case `caseId`. */
export class DuplicateCnrError extends Error {
  constructor(cnr, caseId) {
    super(`cnr=${cnr} already belongs to caseId=${caseId}`);
    this.name = 'DuplicateCnrError';
    this.detail = 'This CNR is already in your diary.';
  }
}

const enqueueCreation = async (tx, payload) => {
  const caseId = createUuid();
  await enqueueMutation(tx, { caseId, type: 'createCase', payload });
  return caseId;
};

// The deletion is sent even when the create is still queued: the create may have reached the server and lost its response.
const enqueueDeletion = async (account, tx, courtCase) => {
  const unsentMutations = await listCaseMutations(tx, [courtCase.id]);
  await enqueueEdit(account, tx, courtCase, { type: 'deleteCase', payload: pickFields(courtCase, ['cnr', 'caseType', 'caseNumber', 'year']) });
  await deleteMutations(tx, unsentMutations);
};

/** Returns the court's record for `cnr` without saving it. */
export const previewCase = ({ api }, { cnr, pageHtml }) => postCasePreview(api, { cnr, pageHtml });

/** Saves the case at once, with the record of `preview` or as pending fetch. Returns its id, or the id of the user's case with that CNR. */
export const addCaseByCnr = (account, { cnr, pageHtml, preview }) =>
  commitEdit(account, async (tx) => {
    const existingCase = await findOwnCaseByCnr(tx, { cnr });
    return existingCase?.id ?? enqueueCreation(tx, { cnr, pageHtml, preview });
  });

/** Saves a case without a CNR from its header and owner's fields. Returns its id. */
export const addManualCase = (account, { nextDate, ...fields }) =>
  commitEdit(account, async (tx) => {
    const caseId = await enqueueCreation(tx, pickFields(fields, getEditableFieldNames({ cnr: null })));
    if (nextDate) {
      const courtCase = await readOwnCase(tx, caseId);
      const mutation = buildAdjournmentMutation(courtCase, { hearingDate: getToday(), nextDate, purpose: '', kind: 'moved' });
      await enqueueEdit(account, tx, courtCase, mutation);
    }
    return caseId;
  });

/** Changes the owner's fields and, for a manual case, the header and status. */
export const updateCase = (account, { caseId, ...changes }) =>
  editCase(account, caseId, (courtCase) => {
    const fieldNames = getEditableFieldNames(courtCase);
    return { type: 'updateCase', payload: { ...pickFields(courtCase, fieldNames), ...pickFields(changes, fieldNames) } };
  });

/** Gives a manual case its CNR; its notes, clients and files stay. */
export const linkCnr = async (account, { caseId, cnr }) => {
  const existingCase = await findOwnCaseByCnr(account.database, { cnr });
  if (existingCase && existingCase.id !== caseId) throw new DuplicateCnrError(cnr, existingCase.id);
  await editCase(account, caseId, () => ({ type: 'updateCase', recordKey: 'cnr', payload: { cnr } }));
};

// A queued create may be in flight and cannot be changed, so another case takes over its records.
const replaceQueuedCase = (account, { caseId, cnr }) =>
  commitEdit(account, async (tx) => {
    const courtCase = await readOwnCase(tx, caseId);
    const existingCase = cnr === courtCase.cnr ? null : await findOwnCaseByCnr(tx, { cnr });
    const replacementId = existingCase?.id ?? (await enqueueCreation(tx, { cnr, ...pickFields(courtCase, OWNER_FIELDS) }));
    await replaceCase(tx, courtCase.id, replacementId);
    await enqueueDeletion(account, tx, courtCase);
    return replacementId;
  });

/** Replaces the mistyped CNR of a case that was never fetched, keeping its records. Returns the id that the case has afterwards. */
export const correctCnr = async (account, { caseId, cnr }) => {
  const mutations = await listUnsentMutations(account.database, caseId);
  if (mutations.some(({ type }) => type === 'createCase')) return replaceQueuedCase(account, { caseId, cnr });
  await linkCnr(account, { caseId, cnr });
  return caseId;
};

/** Has the server read the court's record again, and pulls the result. Returns the server's case, whose `syncError` reports a court failure. */
export const refreshCase = (account, { caseId, pageHtml }) =>
  sendCaseRequest(account, caseId, (serverCaseId) => postCaseRefresh(account.api, serverCaseId, { pageHtml }));

export const deleteCase = (account, { caseId }) => commitEdit(account, async (tx) => enqueueDeletion(account, tx, await readOwnCase(tx, caseId)));

/** Clears the "date changed" badge of the change that the user has seen; a newer change shows it again. */
export const acknowledgeDateChange = async ({ database, sync }, { caseId }) => {
  const isQueued = await database.transaction(async (tx) => {
    const courtCase = await readLocalCase(tx, caseId);
    if (!courtCase?.dateChanged) return false;
    await enqueueMutation(tx, { caseId: courtCase.id, type: 'acknowledgeDateChange', payload: { dateChangedAt: courtCase.dateChangedAt } });
    return true;
  });
  if (isQueued) sync.requestSync();
};
