import { assertDiskHasSpace } from './disk';

const WRITE_STATEMENT_PATTERN = /\b(INSERT|UPDATE|REPLACE INTO|CREATE)\b/i;

const worker = new Worker(new URL('./databaseWorker.js', import.meta.url), { type: 'module' });

const callWorker = (request) =>
  new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => {
      port1.close();
      if (data.errorMessage) reject(new Error(data.errorMessage));
      else resolve(data.result);
    };
    worker.postMessage(request, [port2]);
  });

// op-sqlite's own browser build cannot delete a database, which sign-out needs.
export const database = {
  open: async (name) => {
    const connectionId = await callWorker({ method: 'open', name });
    return {
      execute: async (sql, params) => {
        if (WRITE_STATEMENT_PATTERN.test(sql)) assertDiskHasSpace();
        return callWorker({ method: 'execute', connectionId, sql, params });
      },
      close: () => callWorker({ method: 'close', connectionId }),
      delete: () => callWorker({ method: 'delete', connectionId, name }),
    };
  },
};
