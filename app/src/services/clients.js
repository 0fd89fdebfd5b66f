import { v4 as createUuid } from 'uuid';
import { normalizeMobile } from '../utils/mobile';
import { editCase } from './edits';

/** Saves the client `clientId`, or a new one without it. Returns the client's id. */
export const saveClient = async (account, { caseId, clientId, name, mobile, email, notes = '', botOptIn = false }) => {
  const recordKey = clientId ?? createUuid();
  const payload = { name: name.trim(), mobile: normalizeMobile(mobile), email: email?.trim() || null, notes, botOptIn };
  if (!payload.mobile) throw new Error(`mobile of clientId=${recordKey} is not a ten-digit number`);
  await editCase(account, caseId, () => ({ type: 'saveClient', recordKey, payload }));
  return recordKey;
};

export const deleteClient = (account, { caseId, clientId }) =>
  editCase(account, caseId, () => ({ type: 'deleteClient', recordKey: clientId, payload: {} }));
