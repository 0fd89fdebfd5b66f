import initializeSqlite from '@sqlite.org/sqlite-wasm';

const LOCK_TIMEOUT_MS = 10_000;
// The database, its journal and temporary files.
const FILES_PER_DATABASE = 4;

/** The pool's file handles are exclusive. After a reload, this waits until the previous page's worker has ended. */
const acquirePoolLock = () =>
  new Promise((resolve, reject) => {
    const holdLock = () => new Promise(() => resolve());
    navigator.locks
      .request('sqlite-pool', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(() => reject(new Error('The preview database is locked by another tab. Close that tab and reload.')));
  });

// SQLite warns at start-up that its other OPFS driver, which the pool does not use, needs a cross-origin isolated page.
self.sqlite3ApiConfig = { warn: console.debug };

const poolPromise = acquirePoolLock()
  .then(() => initializeSqlite())
  .then((sqlite) => sqlite.installOpfsSAHPoolVfs({}));
const connections = [];

const methods = {
  open: async (pool, { name }) => {
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    const connection = new pool.OpfsSAHPoolDb(`/${name}`);
    // Browser file access is slow. These avoid a file check for each statement and a new journal for each transaction.
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY');
    connections.push(connection);
    return connections.length - 1;
  },
  execute: (pool, { connectionId, sql, params }) => ({
    rows: connections[connectionId].selectObjects(sql, params?.length ? params : undefined),
  }),
  close: (pool, { connectionId }) => connections[connectionId].close(),
  delete: (pool, { connectionId, name }) => {
    connections[connectionId].close();
    pool.unlink(`/${name}`);
  },
};

self.onmessage = async ({ data: request, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: await methods[request.method](await poolPromise, request) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
