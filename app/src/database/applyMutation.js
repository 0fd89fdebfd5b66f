import { EMPTY_COURT_RECORD } from '../utils/caseFields';
import { pickFields } from '../utils/objects';

const KEY_FIELDS = { notes: 'hearingDate', adjournments: 'hearingDate', clients: 'id' };

export const EMPTY_CASE = {
  ...EMPTY_COURT_RECORD,
  role: 'owner',
  cnr: null,
  prevNextHearing: null,
  dateChanged: false,
  dateChangedAt: null,
  syncState: 'synced',
  syncError: '',
  lastSyncedAt: null,
  label: '',
  officeFileNumber: '',
  representedParty: '',
  remarks: '',
  updatedAt: null,
  judgments: [],
  notes: [],
  adjournments: [],
  clients: [],
  attachments: [],
  shares: [],
  messages: [],
};

const getCourtFields = ({ payload: { cnr, preview }, error, createdAt }) => {
  if (preview) {
    const hearings = preview.hearings.map((hearing, index) => ({ ...hearing, id: `preview-${index}` }));
    return { ...pickFields(preview, Object.keys(EMPTY_COURT_RECORD)), hearings, lastSyncedAt: createdAt };
  }
  if (!cnr) return {};
  return error?.status === 404 ? { syncState: 'error', syncError: 'not_found' } : { syncState: 'pending_fetch' };
};

/** Returns the case that a `createCase` mutation stands for until the server has it. */
export const buildQueuedCase = (mutation, owner) => ({
  ...EMPTY_CASE,
  ...pickFields(mutation.payload, Object.keys(EMPTY_CASE)),
  ...getCourtFields(mutation),
  id: mutation.caseId,
  ownerId: owner.id,
  ownerName: owner.name || owner.email,
  createdAt: mutation.createdAt,
});

export const findRecord = (courtCase, collection, recordKey) => courtCase[collection].find((record) => record[KEY_FIELDS[collection]] === recordKey);

const removeRecord = (courtCase, collection, recordKey) => ({
  ...courtCase,
  [collection]: courtCase[collection].filter((record) => record[KEY_FIELDS[collection]] !== recordKey),
});

const saveRecord = (courtCase, collection, recordKey, fields) => {
  const previous = findRecord(courtCase, collection, recordKey);
  const saved = { ...previous, ...fields, [KEY_FIELDS[collection]]: recordKey };
  const records = courtCase[collection];
  return { ...courtCase, [collection]: previous ? records.map((record) => (record === previous ? saved : record)) : [...records, saved] };
};

const saveNote = (courtCase, { recordKey, payload: { text, updatedAt, dismissedConflictText } }) => {
  const previous = findRecord(courtCase, 'notes', recordKey) ?? { id: `unsent-${recordKey}`, conflictText: '' };
  const conflictText = previous.conflictText === dismissedConflictText ? '' : previous.conflictText;
  if (!text && !conflictText) return removeRecord(courtCase, 'notes', recordKey);
  return saveRecord(courtCase, 'notes', recordKey, { id: previous.id, text, conflictText, updatedAt });
};

const updateCase = (courtCase, { payload }) => {
  const isNewCnr = payload.cnr && payload.cnr !== courtCase.cnr;
  return { ...courtCase, ...payload, ...(isNewCnr && { syncState: 'pending_fetch', syncError: '' }) };
};

const REDUCERS = {
  createCase: (courtCase) => courtCase,
  // A rejected CNR is not shown: the case stays a manual one, whose header the owner can edit.
  updateCase: (courtCase, mutation) => (mutation.payload.cnr && mutation.error ? courtCase : updateCase(courtCase, mutation)),
  deleteCase: () => null,
  acknowledgeDateChange: (courtCase, { payload }) =>
    payload.dateChangedAt === courtCase.dateChangedAt ? { ...courtCase, dateChanged: false } : courtCase,
  saveNote,
  saveAdjournment: (courtCase, { recordKey, payload }) => saveRecord(courtCase, 'adjournments', recordKey, payload),
  deleteAdjournment: (courtCase, { recordKey }) => removeRecord(courtCase, 'adjournments', recordKey),
  saveClient: (courtCase, { recordKey, payload }) => saveRecord(courtCase, 'clients', recordKey, payload),
  deleteClient: (courtCase, { recordKey }) => removeRecord(courtCase, 'clients', recordKey),
};

/** Returns `courtCase` as it is after `mutation`. Null stands for a case that is deleted. */
export const applyMutation = (courtCase, mutation) => courtCase && REDUCERS[mutation.type](courtCase, mutation);
