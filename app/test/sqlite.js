import { openDatabase } from '../src/database/database';

/** Returns an in-memory SQLite connection with the interface of `device.database.open()`. Its rows outlive `close`, as a file's do. */
export const openMemoryConnection = () => {
  let sqlite = new global.sqlite3.oo1.DB();
  return {
    execute: async (sql, params = []) => ({
      rows: sqlite.selectObjects(sql, params.length > 0 ? [...params] : undefined).map((row) => ({ ...row })),
    }),
    close: async () => {},
    delete: async () => {
      sqlite.close();
      sqlite = new global.sqlite3.oo1.DB();
    },
  };
};

export const openTestDatabase = () => openDatabase(openMemoryConnection());
