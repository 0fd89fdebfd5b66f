import { migrateDatabase } from './migrate';

const WRITTEN_TABLE_PATTERN = /^\s*(?:INSERT(?:\s+OR\s+\w+)?\s+INTO|UPDATE|DELETE\s+FROM)\s+(\w+)/i;

const createDatabase = (connection) => {
  const subscriptions = new Set();
  let queueTail = Promise.resolve();
  let isClosed = false;

  // All callers share one connection, so a task that overlapped a transaction would see, or join, its uncommitted writes.
  const runExclusively = (task) => {
    const result = queueTail.then(() => {
      if (isClosed) throw new Error('database connection is closed');
      return task();
    });
    queueTail = result.catch(() => {});
    return result;
  };

  const runWithNotification = async (task) => {
    const changedTables = new Set();
    const query = async (sql, params = []) => {
      const { rows } = await connection.execute(sql, params);
      const match = WRITTEN_TABLE_PATTERN.exec(sql);
      if (match) changedTables.add(match[1]);
      return rows;
    };
    const result = await runExclusively(() => task({ query }));
    for (const { tables, listener } of [...subscriptions]) {
      if (tables.some((table) => changedTables.has(table))) listener();
    }
    return result;
  };

  const runTransaction = async (tx, task) => {
    await tx.query('BEGIN');
    try {
      const result = await task(tx);
      await tx.query('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk; the failure of this ROLLBACK must not hide that error.
      await tx.query('ROLLBACK').catch(() => {});
      throw error;
    }
  };

  const releaseConnection = (release) =>
    runExclusively(() => {
      isClosed = true;
      return release();
    });

  return {
    /** Runs one statement and returns its rows. */
    query: (sql, params) => runWithNotification(({ query }) => query(sql, params)),
    /** Runs `task(tx)` atomically. `task` must use `tx.query`: `database.query` would wait for the transaction to end. */
    transaction: (task) => runWithNotification((tx) => runTransaction(tx, task)),
    /** Calls `listener` after each commit that wrote to one of `tables`. Returns the function that unsubscribes. */
    subscribe: (tables, listener) => {
      const subscription = { tables, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    isClosed: () => isClosed,
    close: () => releaseConnection(() => connection.close()),
    delete: () => releaseConnection(() => connection.delete()),
  };
};

/** Wraps a connection from `device.database.open()` and migrates its schema. */
export const openDatabase = async (connection) => {
  const database = createDatabase(connection);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
};
