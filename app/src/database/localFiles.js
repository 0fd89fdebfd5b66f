import { parseListRow } from './caseList';

/**
 * A file whose bytes are on the phone.
 *
 * @typedef {object} LocalFile
 * @property {string} id of its attachment or judgment, or the storage key of a thumbnail
 * @property {'attachment' | 'judgment' | 'thumbnail'} kind
 * @property {string} caseId
 * @property {string} name
 * @property {string} mime
 * @property {number | null} sizeBytes
 * @property {string} createdAt
 * @property {'queued' | 'failed' | 'uploaded' | 'done'} uploadState `uploaded` becomes `done` when a pull has brought the file's record
 * @property {string | null} rejection why a failed upload is not retried automatically, in the user's words
 */

const IS_DELETED = 'id IN (SELECT id FROM deleted_attachments)';
const IS_UNSENT = `upload_state IN ('queued', 'failed') AND case_id IN (SELECT id FROM cases) AND NOT ${IS_DELETED}`;
const HAS_RECORD = `(
  EXISTS (SELECT 1 FROM attachments WHERE case_id = local_files.case_id AND local_files.id IN (data ->> 'id', data ->> 'thumbnailKey'))
  OR EXISTS (SELECT 1 FROM judgments WHERE case_id = local_files.case_id AND local_files.id = data ->> 'id')
)`;
// The attachments that wait for an upload, and those that wait for their deletion on the server.
const UNSENT_ATTACHMENTS = `(
  SELECT id AS file_id, case_id, name, upload_state AS state FROM local_files WHERE kind = 'attachment' AND ${IS_UNSENT}
  UNION ALL
  SELECT data ->> 'id', case_id, data ->> 'name', 'deleted' FROM attachments WHERE data ->> 'id' IN (SELECT id FROM deleted_attachments)
)`;

const selectLocalFiles = (database, condition, params) =>
  database.query(
    `SELECT id, kind, case_id AS caseId, name, mime, size_bytes AS sizeBytes, created_at AS createdAt, upload_state AS uploadState, rejection
    FROM local_files WHERE ${condition} ORDER BY rowid`,
    params
  );

export const findLocalFile = async (database, fileId) => {
  const [file] = await selectLocalFiles(database, 'id = ?', [fileId]);
  return file ?? null;
};

/** Returns the files of `kind`: those of one case, or all without `caseId`. */
export const listLocalFiles = (database, { kind, caseId = null }) =>
  selectLocalFiles(database, 'kind = ?1 AND (?2 IS NULL OR case_id = ?2)', [kind, caseId]);

/** Returns the files to upload, oldest first. A file waits while the server does not know its case. */
export const listSendableFiles = (database) =>
  selectLocalFiles(database, `${IS_UNSENT} AND rejection IS NULL AND case_id NOT IN (SELECT case_id FROM outbox WHERE type = 'createCase')`);

/** Returns the files whose record or case is gone. An unsent file is the only copy, so it stays until the server has deleted the case too. */
export const listObsoleteFiles = (database) =>
  selectLocalFiles(
    database,
    `${IS_DELETED}
    OR (upload_state = 'done' AND NOT ${HAS_RECORD})
    OR (case_id NOT IN (SELECT id FROM cases) AND case_id NOT IN (SELECT id FROM server_cases))`
  );

export const countUnsentFiles = async (database) => {
  const [counts] = await database.query(`SELECT count(*) AS unsentFileCount FROM ${UNSENT_ATTACHMENTS}`);
  return counts;
};

/** Returns `{id, name, state, courtCase}` for each unsent attachment. `state` is "queued", "failed" or "deleted". */
export const listUnsentFiles = async (database) => {
  const rows = await database.query(`SELECT file_id, name, state, header FROM ${UNSENT_ATTACHMENTS} JOIN cases ON id = case_id ORDER BY name`);
  return rows.map((row) => ({ id: row.file_id, name: row.name, state: row.state, courtCase: parseListRow(row) }));
};

export const saveLocalFile = (database, { id, kind, caseId, name, mime, sizeBytes = null }, uploadState) =>
  database.query(
    'INSERT OR REPLACE INTO local_files (id, kind, case_id, name, mime, size_bytes, created_at, upload_state) VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
    [id, kind, caseId, name, mime, sizeBytes, new Date().toISOString(), uploadState]
  );

export const setUploadState = (database, fileId, uploadState, rejection = null) =>
  database.query('UPDATE local_files SET upload_state = ?, rejection = ? WHERE id = ?', [uploadState, rejection, fileId]);

export const confirmUploadedFiles = async (database) => {
  const condition = `upload_state = 'uploaded' AND ${HAS_RECORD}`;
  // An UPDATE makes the table's subscribers query again even when it matches no row.
  const files = await selectLocalFiles(database, condition);
  if (files.length > 0) await database.query(`UPDATE local_files SET upload_state = 'done' WHERE ${condition}`);
};

export const requeueOwnAttachments = (tx) =>
  tx.query(
    `UPDATE local_files SET upload_state = 'queued', rejection = NULL
    WHERE kind = 'attachment' AND case_id IN (SELECT id FROM cases WHERE role = 'owner')`
  );

export const moveLocalFiles = (tx, caseId, replacementId) =>
  tx.query('UPDATE local_files SET case_id = ? WHERE case_id = ?', [replacementId, caseId]);

export const deleteLocalFile = (database, fileId) => database.query('DELETE FROM local_files WHERE id = ?', [fileId]);
