import { openMemoryConnection, openTestDatabase } from '../../test/sqlite';
import { openDatabase } from './database';
import { NewerDatabaseError } from './migrate';

const INSERT_ROW = "INSERT INTO sync_state VALUES ('cursor', '1')";

const insertAndFail = async (tx) => {
  await tx.query(INSERT_ROW);
  throw new Error('disk full');
};

it('hides the writes of an open transaction from other queries', async () => {
  const database = await openTestDatabase();

  const [, read] = await Promise.allSettled([database.transaction(insertAndFail), database.query('SELECT key FROM sync_state')]);

  expect(read.value).toEqual([]);
});

it('notifies only the subscribers of a written table', async () => {
  const database = await openTestDatabase();
  const notifiedTables = [];
  database.subscribe(['sync_state'], () => notifiedTables.push('sync_state'));
  database.subscribe(['cases'], () => notifiedTables.push('cases'));

  await database.transaction((tx) => tx.query(INSERT_ROW));

  expect(notifiedTables).toEqual(['sync_state']);
});

it('does not notify after a rollback', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(['sync_state'], listener);

  await expect(database.transaction(insertAndFail)).rejects.toThrow('disk full');

  expect(listener).not.toHaveBeenCalled();
});

it('refuses a database from a newer version without erasing it', async () => {
  const connection = openMemoryConnection();
  await openDatabase(connection);
  await connection.execute(INSERT_ROW);
  await connection.execute('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);

  expect(await connection.execute('SELECT key FROM sync_state')).toEqual({ rows: [{ key: 'cursor' }] });
});
