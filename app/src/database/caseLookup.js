import { parseListRow } from './caseList';

/** Returns the list rows that have one of `cnrs` or one of `caseNumbers`, the user's own before the shared ones. */
export const listCasesByCnrOrNumber = async (database, { cnrs, caseNumbers }) => {
  const rows = await database.query(
    `SELECT header FROM cases
    WHERE cnr IN (SELECT value FROM json_each(?)) OR header ->> 'caseNumber' IN (SELECT value FROM json_each(?))
    ORDER BY role <> 'owner'`,
    [JSON.stringify(cnrs), JSON.stringify(caseNumbers)]
  );
  return rows.map(parseListRow);
};
