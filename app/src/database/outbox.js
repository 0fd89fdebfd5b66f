import { listCasesByIds } from './caseList';

/**
 * One unsent edit. Its content never changes: a later edit of the same record is a new mutation.
 *
 * @typedef {object} Mutation
 * @property {number} id ascending in the order of the edits
 * @property {string | null} caseId null for an edit of the user
 * @property {string} type
 * @property {string | null} recordKey the hearing date, client id or field name that the edit is about
 * @property {object} payload
 * @property {{status: number, code: string, detail: string, fields: object} | null} error the server's rejection
 * @property {string} createdAt
 */

// Clearing a badge is not an edit that the user made, so it is neither listed nor counted.
const IS_USER_EDIT = "type <> 'acknowledgeDateChange'";

const parseMutation = (row) => ({
  id: row.id,
  caseId: row.case_id,
  type: row.type,
  recordKey: row.record_key,
  payload: JSON.parse(row.payload),
  error: JSON.parse(row.error),
  createdAt: row.created_at,
});

const selectMutations = async (database, condition, params) => {
  const rows = await database.query(`SELECT * FROM outbox WHERE ${condition} ORDER BY id`, params);
  return rows.map(parseMutation);
};

export const listAllMutations = (database) => selectMutations(database, 'TRUE');

export const listUserMutations = (database) => selectMutations(database, 'case_id IS NULL');

export const listCaseMutations = (database, caseIds) =>
  selectMutations(database, 'case_id IN (SELECT value FROM json_each(?))', [JSON.stringify(caseIds)]);

/** Returns the mutations before `mutation` that have its case and record key. */
export const listEarlierMutations = (database, { id, caseId, recordKey }) =>
  selectMutations(database, 'id < ? AND case_id IS ? AND record_key IS ?', [id, caseId, recordKey]);

export const findMutation = async (database, mutationId) => {
  const [mutation] = await selectMutations(database, 'id = ?', [mutationId]);
  return mutation ?? null;
};

/** Returns the user's pending and failed edits, oldest first, each with the list row of its case as `courtCase`, or null. */
export const listMutations = async (database) => {
  const mutations = await selectMutations(database, IS_USER_EDIT);
  const cases = await listCasesByIds(database, [...new Set(mutations.map(({ caseId }) => caseId))]);
  const casesById = new Map(cases.map((courtCase) => [courtCase.id, courtCase]));
  return mutations.map((mutation) => ({ ...mutation, courtCase: casesById.get(mutation.caseId) ?? null }));
};

export const countMutations = async (database) => {
  const [counts] = await database.query(
    `SELECT count(*) - count(error) AS pendingMutationCount, count(error) AS failedMutationCount FROM outbox WHERE ${IS_USER_EDIT}`
  );
  return counts;
};

/**
 * Returns the oldest pending mutation of each case, unless it is in `delayedIds` or has to wait:
 * - for a rejected create of its case, without which the server does not know the case;
 * - for the deletion of another case with the same CNR, which the server would otherwise return as the existing case.
 */
export const listSendableMutations = async (database, { delayedIds, limit }) => {
  const rows = await database.query(
    `SELECT * FROM outbox AS mutation
    WHERE id IN (SELECT min(id) FROM outbox WHERE error IS NULL GROUP BY case_id)
      AND id NOT IN (SELECT value FROM json_each(?))
      AND NOT EXISTS (SELECT 1 FROM outbox WHERE type = 'createCase' AND error IS NOT NULL AND case_id = mutation.case_id)
      AND NOT EXISTS (
        SELECT 1 FROM outbox WHERE type = 'deleteCase' AND error IS NULL AND id < mutation.id AND payload ->> 'cnr' = mutation.payload ->> 'cnr'
      )
    ORDER BY id LIMIT ?`,
    [JSON.stringify(delayedIds), limit]
  );
  return rows.map(parseMutation);
};

/** Appends `mutations` ({caseId, type, recordKey?, payload, createdAt?}) as pending. */
export const insertMutations = (tx, mutations) =>
  tx.query(
    `INSERT INTO outbox (case_id, type, record_key, payload, created_at)
    SELECT value ->> 'caseId', value ->> 'type', value ->> 'recordKey', value -> 'payload', coalesce(value ->> 'createdAt', ?)
    FROM json_each(?) ORDER BY key`,
    [new Date().toISOString(), JSON.stringify(mutations)]
  );

export const deleteMutations = (tx, mutations) =>
  tx.query('DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(mutations.map(({ id }) => id))]);

/** Marks a mutation as failed, or as pending again when `error` is null. */
export const setMutationError = (tx, mutationId, error) =>
  tx.query('UPDATE outbox SET error = ? WHERE id = ?', [error && JSON.stringify(error), mutationId]);
