// Runs the app's sync tests against a server of their own.
const { spawn, spawnSync } = require('node:child_process');
const { APP_DIRECTORY, ROOT_DIRECTORY, getIsolatedEnvironment } = require('./environment');
const { waitForServer } = require('./waitForServer');

const env = getIsolatedEnvironment({ databaseSuffix: 'sync', redisDatabaseIndex: 3, portOffset: 200 });
const API_URL = `http://127.0.0.1:${env.API_PORT}`;

const runTests = async () => {
  const startArguments = ['dev/start.js', '--reset', '--no-reload', '--without', 'worker,beat,metro,preview'];
  const server = spawn(process.execPath, startArguments, { cwd: ROOT_DIRECTORY, env, stdio: ['ignore', 'inherit', 'inherit'] });
  try {
    await waitForServer(server, API_URL);
    const jestArguments = ['test', '--', '--config', 'test/integration/jest.config.js', ...process.argv.slice(2)];
    const { status } = spawnSync('npm', jestArguments, { cwd: APP_DIRECTORY, env: { ...env, API_URL }, stdio: 'inherit' });
    process.exitCode = status ?? 1;
  } finally {
    server.kill('SIGINT');
  }
};

runTests();
