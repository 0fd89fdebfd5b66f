import { openAsync } from '@op-engineering/op-sqlite';

export const database = {
  open: async (name) => {
    const connection = await openAsync({ name });
    // Android 12 and earlier give SQLite no temporary directory, so a large sort or write would fail with "disk I/O error".
    await connection.execute('PRAGMA temp_store = MEMORY');
    return {
      execute: (sql, params) => connection.execute(sql, params),
      close: () => connection.closeAsync(),
      delete: async () => connection.delete(),
    };
  },
};
