import { findRecord } from '../database/applyMutation';
import { editCase } from './edits';

const EMPTY_NOTE = { text: '', conflictText: '', updatedAt: null };

const editNote = (account, { caseId, hearingDate }, buildPayload) =>
  editCase(account, caseId, (courtCase) => {
    const note = findRecord(courtCase, 'notes', hearingDate) ?? EMPTY_NOTE;
    const payload = buildPayload(note);
    return payload && { type: 'saveNote', recordKey: hearingDate, payload: { baseUpdatedAt: note.updatedAt, ...payload } };
  });

/**
 * Saves a hearing note; blank `text` removes its text. `baseText` is the text that the editor opened with. If a pull has replaced it
 * since, the edit is not based on the stored version, and the server keeps that version as `conflictText`.
 */
export const saveNote = (account, { caseId, hearingDate, text, baseText }) =>
  editNote(account, { caseId, hearingDate }, (note) => {
    if (text.trim() === note.text) return null;
    const isBaseCurrent = baseText === undefined || baseText.trim() === note.text.trim();
    return { text: text.trim(), baseUpdatedAt: isBaseCurrent ? note.updatedAt : null };
  });

/** Removes the text and the conflicting text that the user sees. It is sent as an edit, so that text from another phone survives it. */
export const deleteNote = (account, { caseId, hearingDate }) =>
  editNote(account, { caseId, hearingDate }, (note) => (note === EMPTY_NOTE ? null : { text: '', dismissedConflictText: note.conflictText }));

/** Clears `conflictText`. The note keeps its `updatedAt`, so that this cannot overwrite a newer edit. */
export const dismissNoteConflict = (account, { caseId, hearingDate }) =>
  editNote(account, { caseId, hearingDate }, ({ text, updatedAt, conflictText }) =>
    conflictText ? { text, updatedAt, dismissedConflictText: conflictText } : null
  );
