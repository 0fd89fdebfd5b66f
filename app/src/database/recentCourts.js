const MAX_RECENT_COURT_COUNT = 12;

/** Returns the latest selections first, each `{ id, state, district, complex, establishment, court, kind }`. */
export const listRecentCourts = async (database) => {
  const rows = await database.query('SELECT id, selection FROM recent_courts ORDER BY sequence DESC');
  return rows.map(({ id, selection }) => ({ ...JSON.parse(selection), id }));
};

export const saveRecentCourt = (database, selection) =>
  database.transaction(async (tx) => {
    const id = `${selection.establishment.code}:${selection.court.number}`;
    await tx.query('INSERT OR REPLACE INTO recent_courts (id, selection) VALUES (?, ?)', [id, JSON.stringify(selection)]);
    await tx.query('DELETE FROM recent_courts WHERE id NOT IN (SELECT id FROM recent_courts ORDER BY sequence DESC LIMIT ?)', [
      MAX_RECENT_COURT_COUNT,
    ]);
  });
