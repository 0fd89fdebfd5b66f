import { openAsync } from '@op-engineering/op-sqlite';

export const database = {
  open: async (name) => {
    const connection = await openAsync({ name });
    return {
      execute: (sql, params) => connection.execute(sql, params),
      close: () => connection.closeAsync(),
      delete: async () => connection.delete(),
    };
  },
};
