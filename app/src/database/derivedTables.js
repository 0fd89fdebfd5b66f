import { getListedDates } from '../utils/effectiveNextHearing';
import { readLocalCases } from './cases';
import { deleteOrphanedNoteDrafts } from './noteDrafts';
import { indexCases, removeFromIndex } from './search';
import { setSyncValue } from './syncState';

const NESTED_COLLECTIONS = ['hearings', 'judgments', 'notes', 'adjournments', 'clients', 'attachments', 'shares', 'messages'];
// The collections that are queried across cases. Each has a table of the same name.
const RECORD_TABLES = ['judgments', 'clients', 'attachments'];
const CASE_NUMBER_SORT_WIDTH = 10;

// Cases without an establishment come last.
const getSortKey = ({ establishment, court, caseType, year, caseNumber }) =>
  [establishment ? 0 : 1, establishment, court, caseType, year, caseNumber.padStart(CASE_NUMBER_SORT_WIDTH, '0')].join('\t').toLowerCase();

const buildCaseRow = (courtCase) => ({
  header: Object.fromEntries(Object.entries(courtCase).filter(([name]) => !NESTED_COLLECTIONS.includes(name))),
  sortKey: getSortKey(courtCase),
  // A manual case has no decision date, so the time of its last edit orders it.
  disposedAt: courtCase.decisionDate ?? (courtCase.cnr ? courtCase.lastHearingDate : courtCase.updatedAt),
});

const deleteDerivedRows = async (tx, caseIds) => {
  const params = [JSON.stringify(caseIds)];
  await tx.query('DELETE FROM cases WHERE id IN (SELECT value FROM json_each(?))', params);
  for (const table of ['case_days', ...RECORD_TABLES]) {
    await tx.query(`DELETE FROM ${table} WHERE case_id IN (SELECT value FROM json_each(?))`, params);
  }
};

const insertCaseRows = (tx, cases) =>
  tx.query(
    `INSERT INTO cases (id, role, cnr, status, is_fetched, effective_next_hearing, conflicting_next_hearing, disposed_at, sort_key, header)
    SELECT value ->> '$.header.id', value ->> '$.header.role', value ->> '$.header.cnr', value ->> '$.header.status', value ->> '$.header.isFetched',
      value ->> '$.header.effectiveNextHearing', value ->> '$.header.conflictingNextHearing', value ->> 'disposedAt', value ->> 'sortKey', value -> 'header'
    FROM json_each(?)`,
    [JSON.stringify(cases.map(buildCaseRow))]
  );

/** Inserts one (case id, value) row into the two-column `table` for each of `getValues(courtCase)`. */
const insertChildRows = (tx, table, cases, getValues) => {
  const rows = cases.flatMap((courtCase) => getValues(courtCase).map((value) => [courtCase.id, value]));
  return tx.query(`INSERT INTO ${table} SELECT value ->> '$[0]', value ->> '$[1]' FROM json_each(?)`, [JSON.stringify(rows)]);
};

/** Rebuilds the rows that lists, the diary and search read. Every transaction that changes a case's server copy or mutations ends with it. */
export const rebuildDerivedRows = async (tx, caseIds) => {
  if (caseIds.length === 0) return;
  const cases = await readLocalCases(tx, caseIds);
  await deleteDerivedRows(tx, caseIds);
  await insertCaseRows(tx, cases);
  await insertChildRows(tx, 'case_days', cases, getListedDates);
  for (const table of RECORD_TABLES) await insertChildRows(tx, table, cases, (courtCase) => courtCase[table]);
  await removeFromIndex(tx, caseIds);
  await indexCases(tx, cases);
  if (cases.length < caseIds.length) {
    await deleteOrphanedNoteDrafts(tx);
    await setSyncValue(tx, 'hasObsoleteDocuments', true);
  }
};
