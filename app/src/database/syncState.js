/** @typedef {'cursor' | 'lastSyncedAt' | 'clockOffsetMs' | 'user' | 'hasObsoleteDocuments'} SyncStateKey */

/** @param {SyncStateKey} key */
export const getSyncValue = async (database, key) => {
  const [row] = await database.query('SELECT value FROM sync_state WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
};

/** @param {SyncStateKey} key */
export const setSyncValue = (database, key, value) =>
  database.query('INSERT OR REPLACE INTO sync_state (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
