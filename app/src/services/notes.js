import { findRecord } from '../database/applyMutation';
import { deleteNoteDraft, upsertNoteDraft } from '../database/noteDrafts';
import { joinParts } from '../utils/text';
import { commitEdit, enqueueEdit, readOwnCase } from './edits';

const EMPTY_NOTE = { text: '', conflictText: '', updatedAt: null };

export const getNote = (courtCase, hearingDate) => findRecord(courtCase, 'notes', hearingDate) ?? EMPTY_NOTE;

/** Queues the edit `buildPayload(note)`, unless that is null. */
const enqueueNoteEdit = async (account, tx, { caseId, hearingDate }, buildPayload) => {
  const courtCase = await readOwnCase(tx, caseId);
  const note = getNote(courtCase, hearingDate);
  const payload = buildPayload(note);
  if (!payload) return;
  await enqueueEdit(account, tx, courtCase, { type: 'saveNote', recordKey: hearingDate, payload: { baseUpdatedAt: note.updatedAt, ...payload } });
};

const editNote = (account, noteKey, buildPayload) => commitEdit(account, (tx) => enqueueNoteEdit(account, tx, noteKey, buildPayload));

/** `saveNote` inside a transaction. */
export const enqueueNoteText = async (account, tx, { text, baseText, ...noteKey }) => {
  await deleteNoteDraft(tx, noteKey);
  await enqueueNoteEdit(account, tx, noteKey, (note) => {
    const isUnchanged = text.trim() === note.text || text.trim() === baseText?.trim();
    if (isUnchanged) return null;
    const isBaseCurrent = baseText === undefined || baseText.trim() === note.text.trim();
    return { text: text.trim(), baseUpdatedAt: isBaseCurrent ? note.updatedAt : null };
  });
};

/**
 * Saves the note `{caseId, hearingDate, text, baseText?}` and deletes its draft; blank `text` removes its text. `baseText` is the text that the
 * editor opened with. If a pull has replaced it since, the edit is not based on the stored version, and the server keeps that as `conflictText`.
 */
export const saveNote = (account, note) => commitEdit(account, (tx) => enqueueNoteText(account, tx, note));

/** Removes the text, the conflicting text that the user sees, and the draft. It is sent as an edit, so that text from another phone survives it. */
export const deleteNote = (account, noteKey) =>
  commitEdit(account, async (tx) => {
    await deleteNoteDraft(tx, noteKey);
    await enqueueNoteEdit(account, tx, noteKey, (note) => (note === EMPTY_NOTE ? null : { text: '', dismissedConflictText: note.conflictText }));
  });

/** Clears `conflictText`. The note keeps its `updatedAt`, so that this cannot overwrite a newer edit. */
export const dismissNoteConflict = (account, { caseId, hearingDate }) =>
  editNote(account, { caseId, hearingDate }, ({ text, updatedAt, conflictText }) =>
    conflictText ? { text, updatedAt, dismissedConflictText: conflictText } : null
  );

export const joinNoteVersions = ({ text, conflictText }) => joinParts([text, conflictText], '\n\n');

/** Appends `conflictText` to the note's text, and clears it. */
export const mergeNoteConflict = (account, { caseId, hearingDate }) =>
  editNote(account, { caseId, hearingDate }, (note) =>
    note.conflictText ? { text: joinNoteVersions(note), dismissedConflictText: note.conflictText } : null
  );

/** Stores the draft `{caseId, hearingDate, text, baseText}`, or deletes it when its text is unchanged. */
export const saveNoteDraft = ({ database }, draft) =>
  draft.text.trim() === draft.baseText.trim() ? deleteNoteDraft(database, draft) : upsertNoteDraft(database, draft);
