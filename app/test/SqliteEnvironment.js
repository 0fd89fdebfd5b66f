const { TestEnvironment } = require('jest-environment-node');

let sqliteLoading;

const loadSqlite = async () => {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  return initializeSqlite();
};

/** Provides sqlite-wasm as the global `sqlite3`. It is an ES module, which only code outside Jest's sandbox can import. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    sqliteLoading ??= loadSqlite();
    this.global.sqlite3 = await sqliteLoading;
  }
};
