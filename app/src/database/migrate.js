import createStore from './migrations/001_createStore';

// Append only: a migration's position is the schema version that it produces.
const MIGRATIONS = [createStore];

export class NewerDatabaseError extends Error {
  constructor(schemaVersion) {
    super(`database user_version=${schemaVersion} exceeds the latest supported version ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

export const migrateDatabase = (database) =>
  database.transaction(async (tx) => {
    const [{ user_version: schemaVersion }] = await tx.query('PRAGMA user_version');
    if (schemaVersion > MIGRATIONS.length) throw new NewerDatabaseError(schemaVersion);
    if (schemaVersion === MIGRATIONS.length) return;
    for (const statement of MIGRATIONS.slice(schemaVersion).flat()) await tx.query(statement);
    await tx.query(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
