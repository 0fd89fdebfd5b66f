import { addDays } from '../utils/dates';

export const NO_LIMIT = -1;

// The SQL form of getUpcomingDate. ?1 is today.
const UPCOMING_DATE = `CASE
  WHEN effective_next_hearing >= ?1 THEN effective_next_hearing
  WHEN conflicting_next_hearing >= ?1 THEN conflicting_next_hearing
END`;

// ?2 is the role. One index covers these columns, so sorting and counting never read a header.
const CASES_OF_ROLE = `(
  SELECT id, status, is_fetched, effective_next_hearing, disposed_at, sort_key, ${UPCOMING_DATE} AS upcoming_date FROM cases WHERE role = ?2
)`;

const FILTERS = {
  pending: { condition: "status = 'pending'", order: 'is_fetched, upcoming_date NULLS LAST, effective_next_hearing DESC' },
  awaited: { condition: "status = 'pending' AND is_fetched AND upcoming_date IS NULL", order: 'effective_next_hearing DESC' },
  disposed: { condition: "status = 'disposed'", order: 'disposed_at DESC' },
};

/** Returns the list row that a `cases` row holds: the case without its nested records. */
export const parseListRow = ({ header }) => JSON.parse(header);

/** Returns the list rows of `caseIds` in that order, without the ids that are not in the store. */
export const listCasesByIds = async (database, caseIds) => {
  const rows = await database.query('SELECT header FROM json_each(?) AS ids JOIN cases ON cases.id = ids.value ORDER BY ids.key', [
    JSON.stringify(caseIds),
  ]);
  return rows.map(parseListRow);
};

/** Returns list rows. Pending cases are ordered: not yet fetched, by upcoming date, awaiting a date. */
export const listCases = async (database, { role, filter, today, limit = NO_LIMIT }) => {
  const { condition, order } = FILTERS[filter];
  const rows = await database.query(`SELECT id FROM ${CASES_OF_ROLE} WHERE ${condition} ORDER BY ${order}, sort_key, id LIMIT ?3`, [
    today,
    role,
    limit,
  ]);
  const caseIds = rows.map(({ id }) => id);
  return listCasesByIds(database, caseIds);
};

/** Returns the size of each filter and section. `unfetched`, `today`, `tomorrow`, `later` and `awaited` add up to `pending`. */
export const countCases = async (database, { role, today }) => {
  const [counts] = await database.query(
    `SELECT
      count(*) FILTER (WHERE ${FILTERS.pending.condition}) AS pending,
      count(*) FILTER (WHERE ${FILTERS.awaited.condition}) AS awaited,
      count(*) FILTER (WHERE ${FILTERS.disposed.condition}) AS disposed,
      count(*) FILTER (WHERE is_fetched AND upcoming_date = ?1) AS today,
      count(*) FILTER (WHERE is_fetched AND upcoming_date = ?3) AS tomorrow,
      count(*) FILTER (WHERE is_fetched AND upcoming_date > ?3) AS later,
      count(*) FILTER (WHERE NOT is_fetched) AS unfetched
    FROM ${CASES_OF_ROLE}`,
    [today, role, addDays(today, 1)]
  );
  return counts;
};

export const hasCases = async (database) => (await database.query('SELECT 1 FROM cases LIMIT 1')).length > 0;
