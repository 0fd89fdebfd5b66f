// A draft is note text that was typed but not saved. It stays on this phone. `baseText` is the note's text when the typing began.

export const listNoteDrafts = (database, { caseId }) =>
  database.query('SELECT hearing_date AS hearingDate, text, base_text AS baseText FROM note_drafts WHERE case_id = ?', [caseId]);

export const countNoteDrafts = async (database) => {
  const [{ draftCount }] = await database.query('SELECT count(*) AS draftCount FROM note_drafts');
  return draftCount;
};

export const upsertNoteDraft = (database, { caseId, hearingDate, text, baseText }) =>
  database.query('INSERT OR REPLACE INTO note_drafts (case_id, hearing_date, text, base_text) VALUES (?, ?, ?, ?)', [
    caseId,
    hearingDate,
    text,
    baseText,
  ]);

export const deleteNoteDraft = (database, { caseId, hearingDate }) =>
  database.query('DELETE FROM note_drafts WHERE case_id = ? AND hearing_date = ?', [caseId, hearingDate]);

export const moveNoteDrafts = (tx, caseId, replacementId) =>
  tx.query('UPDATE OR REPLACE note_drafts SET case_id = ? WHERE case_id = ?', [replacementId, caseId]);

export const deleteOrphanedNoteDrafts = (tx) => tx.query('DELETE FROM note_drafts WHERE NOT EXISTS (SELECT 1 FROM cases WHERE id = case_id)');
