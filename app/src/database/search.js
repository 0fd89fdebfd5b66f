import { SEARCH_FIELDS, buildReference, buildSearchDocuments } from '../utils/searchDocument';

// Both sort after every date.
const UNDATED_SORT_KEY = 'A';
const DISPOSED_SORT_KEY = 'B';

const getSortKey = ({ status, effectiveNextHearing }) => (status === 'disposed' ? DISPOSED_SORT_KEY : (effectiveNextHearing ?? UNDATED_SORT_KEY));

const buildIndexRows = (courtCase) => {
  const caseColumns = [courtCase.id, courtCase.role, getSortKey(courtCase), buildReference(courtCase)];
  return buildSearchDocuments(courtCase).map(({ field, words, phoneticWords, phoneticPhrases }) => [
    field,
    ...caseColumns,
    words,
    phoneticWords,
    phoneticPhrases,
  ]);
};

/** Adds or replaces the index rows of whole `cases`, each with its `clients`. */
export const indexCases = (tx, cases) =>
  tx.query(
    `INSERT OR REPLACE INTO case_search (field, case_id, role, sort_key, reference, words, phonetic_words, phonetic_phrases)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7 FROM json_each(?)`,
    [JSON.stringify(cases.flatMap(buildIndexRows))]
  );

// Naming every field lets SQLite use the primary key.
export const removeFromIndex = (tx, caseIds) =>
  tx.query('DELETE FROM case_search WHERE field IN (SELECT value FROM json_each(?)) AND case_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(SEARCH_FIELDS),
    JSON.stringify(caseIds),
  ]);
