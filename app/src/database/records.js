import { NO_LIMIT, parseListRow } from './caseList';

export const JUDGMENT_TABLES = ['cases', 'local_files'];
const MAX_SUGGESTION_COUNT = 5;

const parseRecord = (row) => ({ ...JSON.parse(row.data), caseId: row.case_id });

/** Returns the judgments of one case or of all, newest first, each with `isOnPhone` and with the list row of its case as `courtCase`. */
export const listJudgments = async (database, { kind = null, caseId = null, limit = NO_LIMIT }) => {
  // An OR would keep SQLite from using the index on case_id.
  const caseCondition = caseId ? 'case_id = ?2' : '?2 IS NULL';
  const rows = await database.query(
    `SELECT case_id, data, header, data ->> 'id' IN (SELECT id FROM local_files) AS is_on_phone FROM judgments JOIN cases ON id = case_id
    WHERE (?1 IS NULL OR data ->> 'kind' = ?1) AND ${caseCondition}
    ORDER BY data ->> 'date' DESC, case_id, data ->> 'sourceRef' LIMIT ?3`,
    [kind, caseId, limit]
  );
  return rows.map((row) => ({ ...parseRecord(row), isOnPhone: row.is_on_phone === 1, courtCase: parseListRow(row) }));
};

/** Returns the clients of cases other than `caseId` whose name contains `name`: the latest record of each name and mobile. */
export const listClientSuggestions = async (database, { name, caseId }) => {
  if (!name.trim()) return [];
  const rows = await database.query(
    `SELECT case_id, data, lower(data ->> 'name') AS name, max(data ->> 'updatedAt') FROM clients
    WHERE case_id <> ?2 AND instr(name, lower(?1))
    GROUP BY name, data ->> 'mobile'
    ORDER BY instr(name, lower(?1)), name LIMIT ?3`,
    [name.trim(), caseId, MAX_SUGGESTION_COUNT]
  );
  return rows.map(parseRecord);
};

/** Returns the `{court, establishment}` pairs of the stored cases whose court contains `name`, the most used first. */
export const listCourtSuggestions = async (database, { name }) => {
  if (!name.trim()) return [];
  return database.query(
    `SELECT header ->> 'court' AS court, header ->> 'establishment' AS establishment FROM cases
    WHERE establishment <> '' AND instr(lower(court), lower(?1))
    GROUP BY court, establishment
    ORDER BY count(*) DESC, court LIMIT ?2`,
    [name.trim(), MAX_SUGGESTION_COUNT]
  );
};
