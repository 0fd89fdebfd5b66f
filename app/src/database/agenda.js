import { parseListRow } from './caseList';

// A case that the user both owns and was given by a colleague is listed once.
export const IS_NOT_SHARED_DUPLICATE = `case_id NOT IN (
  SELECT id FROM cases AS shared WHERE role = 'advocate' AND EXISTS (SELECT 1 FROM cases WHERE role = 'owner' AND cnr = shared.cnr)
)`;

/** Returns the list rows of the cases listed on `date`, ordered by establishment, court and case number. */
export const listCasesOnDay = async (database, { date }) => {
  const rows = await database.query(
    `SELECT header FROM case_days JOIN cases ON id = case_id WHERE date = ? AND ${IS_NOT_SHARED_DUPLICATE} ORDER BY sort_key, id`,
    [date]
  );
  return rows.map(parseListRow);
};

/** Returns `{[date]: caseCount}` for the days from `from` to `to`, inclusive, on which a case is listed. */
export const countCasesByDay = async (database, { from, to }) => {
  const rows = await database.query(
    `SELECT date, count(*) AS caseCount FROM case_days WHERE date BETWEEN ? AND ? AND ${IS_NOT_SHARED_DUPLICATE} GROUP BY date`,
    [from, to]
  );
  return Object.fromEntries(rows.map(({ date, caseCount }) => [date, caseCount]));
};

/** Returns the list rows of the cases whose next date, or its conflicting date, is from `from` to `to`, inclusive, nearest first. */
export const listUpcomingCases = async (database, { from, to }) => {
  const rows = await database.query(
    `SELECT id AS case_id, header FROM cases
    WHERE (effective_next_hearing BETWEEN ?1 AND ?2 OR conflicting_next_hearing BETWEEN ?1 AND ?2) AND ${IS_NOT_SHARED_DUPLICATE}
    ORDER BY effective_next_hearing`,
    [from, to]
  );
  return rows.map(parseListRow);
};
