/** Returns the server's copies of `caseIds` by id, without local edits. */
export const getServerCases = async (database, caseIds) => {
  const rows = await database.query('SELECT id, data FROM server_cases WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(caseIds)]);
  return new Map(rows.map(({ id, data }) => [id, JSON.parse(data)]));
};

/** Returns the server's copies of the user's own cases. Hearings are most of a case's size and are left out. */
export const listOwnServerCases = async (database) => {
  const rows = await database.query("SELECT json_remove(data, '$.hearings') AS data FROM server_cases WHERE data ->> 'role' = 'owner'");
  return rows.map(({ data }) => JSON.parse(data));
};

export const saveServerCases = (tx, cases) =>
  tx.query("INSERT OR REPLACE INTO server_cases (id, data) SELECT value ->> 'id', value FROM json_each(?)", [JSON.stringify(cases)]);

export const deleteServerCases = (tx, caseIds) =>
  tx.query('DELETE FROM server_cases WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(caseIds)]);
