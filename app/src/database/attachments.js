import { resolveCaseId } from './cases';
import { listLocalFiles } from './localFiles';

export const ATTACHMENT_TABLES = ['cases', 'local_files', 'deleted_attachments'];

const selectServerAttachments = async (database, condition, params) => {
  const rows = await database.query(`SELECT data FROM attachments WHERE ${condition}`, params);
  return rows.map(({ data }) => JSON.parse(data));
};

export const findServerAttachment = async (database, { id, caseId }) => {
  const [attachment] = await selectServerAttachments(database, "case_id = ? AND data ->> 'id' = ?", [caseId, id]);
  return attachment ?? null;
};

/** Returns the attachments that the user has deleted and the server still has. */
export const listUnsentDeletions = (database) => selectServerAttachments(database, "data ->> 'id' IN (SELECT id FROM deleted_attachments)");

/** Returns a case's attachments as the user sees them, newest first: the server's and the unsent ones, without the deleted ones. */
export const listCaseAttachments = (database, { caseId }) =>
  database.transaction(async (tx) => {
    const serverAttachments = await selectServerAttachments(tx, 'case_id = ?', [caseId]);
    const attachmentsById = new Map(serverAttachments.map((attachment) => [attachment.id, { ...attachment, caseId, isOnPhone: false }]));
    for (const file of await listLocalFiles(tx, { kind: 'attachment', caseId })) {
      attachmentsById.set(file.id, { ...file, ...attachmentsById.get(file.id), uploadState: file.uploadState, isOnPhone: true });
    }
    for (const { id } of await tx.query('SELECT id FROM deleted_attachments')) attachmentsById.delete(id);
    return [...attachmentsById.values()].reverse();
  });

export const findAttachment = async (database, { caseId, attachmentId }) => {
  const attachments = await listCaseAttachments(database, { caseId: await resolveCaseId(database, caseId) });
  return attachments.find(({ id }) => id === attachmentId) ?? null;
};

/** The tombstone is permanent, because a cancelled upload can still complete, and a restore of the server can bring an attachment back. */
export const saveAttachmentTombstone = (tx, attachmentId) => tx.query('INSERT OR IGNORE INTO deleted_attachments (id) VALUES (?)', [attachmentId]);
