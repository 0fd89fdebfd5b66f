import { getToday } from '../utils/dates';
import { buildSearchDocument } from '../utils/searchDocument';
import { removeUnfinishedConnector } from '../utils/searchQuery';
import { NO_LIMIT, listCasesByIds } from './caseList';
import { buildSearchExpressions } from './searchExpressions';

const TOKEN_COLUMNS = ['caseNumber', 'caseType', 'petitioner', 'respondent', 'court', 'fir', 'advocate', 'other'];
const MATCHING_ENTRIES = 'search_tokens(?) JOIN search_entries ON search_entries.id = search_tokens.rowid';

// Both sort after every date.
const AWAITED_SORT_KEY = 'awaited';
const DISPOSED_SORT_KEY = 'disposed';

const getSortKey = ({ status, effectiveNextHearing }) => (status === 'disposed' ? DISPOSED_SORT_KEY : (effectiveNextHearing ?? AWAITED_SORT_KEY));

const buildTokenRow = (courtCase) => {
  const searchDocument = buildSearchDocument(courtCase);
  return [courtCase.id, ...TOKEN_COLUMNS.map((column) => searchDocument[column].join(' '))];
};

export const removeFromIndex = async (tx, caseIds) => {
  const entries = 'search_entries WHERE case_id IN (SELECT value FROM json_each(?))';
  await tx.query(`DELETE FROM search_tokens WHERE rowid IN (SELECT id FROM ${entries})`, [JSON.stringify(caseIds)]);
  await tx.query(`DELETE FROM ${entries}`, [JSON.stringify(caseIds)]);
};

/** Adds the index entries of whole `cases`, each with its `clients`. The caller removes their previous entries. */
export const indexCases = async (tx, cases) => {
  await tx.query('INSERT INTO search_entries (case_id, sort_key) SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(cases.map((courtCase) => [courtCase.id, getSortKey(courtCase)])),
  ]);
  await tx.query(
    `INSERT INTO search_tokens (rowid, ${TOKEN_COLUMNS.join(', ')})
     SELECT search_entries.id, ${TOKEN_COLUMNS.map((_, index) => `value ->> ${index + 1}`).join(', ')}
     FROM json_each(?) JOIN search_entries ON case_id = value ->> 0`,
    [JSON.stringify(cases.map(buildTokenRow))]
  );
};

const countMatches = async (database, expression) => {
  const [{ matchCount }] = await database.query('SELECT count(*) AS matchCount FROM search_tokens(?)', [expression]);
  return matchCount;
};

const listMatchIds = async (database, expression, limit) => {
  const rows = await database.query(
    `SELECT case_id FROM ${MATCHING_ENTRIES} ORDER BY iif(sort_key < ?, '${AWAITED_SORT_KEY}', sort_key), case_id LIMIT ?`,
    [expression, getToday(), limit]
  );
  return rows.map((row) => row.case_id);
};

// Each level is queried only if the better ones leave the page unfilled, which is cheaper than ranking every match.
const listBestMatchIds = async (database, levels, limit) => {
  const caseIds = new Set();
  for (const level of levels) {
    if (caseIds.size >= limit) break;
    for (const caseId of await listMatchIds(database, level, limit)) caseIds.add(caseId);
  }
  return [...caseIds].slice(0, limit);
};

/** Returns the first `limit` matches as list rows, the best first. Equal matches are ordered: by upcoming date, awaiting a date, disposed. */
export const searchCases = async (database, { query, field = 'all', role, limit = 50 }) => {
  const { all, exact, levels } = buildSearchExpressions({ query, field, role });
  const totalCount = await countMatches(database, all);
  // The query is tried as typed first, because the same letter can be an initial, as in "Ramesh N".
  const shortenedQuery = removeUnfinishedConnector(query);
  if (totalCount === 0 && shortenedQuery !== query) return searchCases(database, { query: shortenedQuery, field, role, limit });
  const hasSimilarMatches = exact !== all && (await countMatches(database, exact)) < totalCount;
  const caseIds = await listBestMatchIds(database, levels, Math.min(limit, totalCount));
  return { rows: await listCasesByIds(database, caseIds), totalCount, hasSimilarMatches };
};

export const countMatchingCases = (database, { query, field, role }) => countMatches(database, buildSearchExpressions({ query, field, role }).all);

export const findMatchingCaseIds = (database, { query }) => listMatchIds(database, buildSearchExpressions({ query, field: 'all' }).all, NO_LIMIT);
