import { deleteCase, deleteCaseRecord, postCase, postDateChangeAcknowledgement, putCase, putCaseRecord } from '../api/cases';
import { putUser } from '../api/user';

/** The nested collection that each type of record mutation writes. */
export const RECORD_COLLECTIONS = {
  saveNote: 'notes',
  saveAdjournment: 'adjournments',
  deleteAdjournment: 'adjournments',
  saveClient: 'clients',
  deleteClient: 'clients',
};

// A request that only removes something has succeeded when its case is gone.
const ignoreNotFound = (error) => {
  if (error.status !== 404) throw error;
};

const getRecordAddress = ({ caseId, type, recordKey }) => ({ caseId, collection: RECORD_COLLECTIONS[type], recordKey });

const sendRecord = (api, mutation) => putCaseRecord(api, getRecordAddress(mutation), mutation.payload);

const sendRecordDeletion = (api, mutation) => deleteCaseRecord(api, getRecordAddress(mutation), mutation.payload).catch(ignoreNotFound);

const SENDERS = {
  createCase: (api, { caseId, payload: { preview, ...body } }) => postCase(api, { id: caseId, ...body }),
  updateCase: (api, { caseId, payload }) => putCase(api, caseId, payload),
  deleteCase: (api, { caseId, payload }) => deleteCase(api, caseId, { updatedAt: payload.updatedAt }).catch(ignoreNotFound),
  acknowledgeDateChange: (api, { caseId, payload }) => postDateChangeAcknowledgement(api, caseId, payload).catch(ignoreNotFound),
  saveNote: sendRecord,
  saveAdjournment: sendRecord,
  deleteAdjournment: sendRecordDeletion,
  saveClient: sendRecord,
  deleteClient: sendRecordDeletion,
  updateUser: (api, { payload }) => putUser(api, payload),
};

/** Sends the request of `mutation`. Every request is idempotent, so it can be repeated after a lost response. */
export const sendMutation = (api, mutation) => SENDERS[mutation.type](api, mutation);
