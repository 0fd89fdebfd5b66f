// Runs the app's sync tests against a server of their own.
const { spawn, spawnSync } = require('node:child_process');
const { setTimeout: sleep } = require('node:timers/promises');
const { APP_DIRECTORY, ROOT_DIRECTORY, getIsolatedEnvironment } = require('./environment');

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 500;

const env = getIsolatedEnvironment({ databaseSuffix: 'sync', redisDatabaseIndex: 3, portOffset: 200 });
const API_URL = `http://127.0.0.1:${env.API_PORT}`;

const isServerHealthy = () =>
  fetch(`${API_URL}/health`).then(
    (response) => response.ok,
    () => false
  );

const waitForServer = async (server) => {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerHealthy())) {
    if (server.exitCode !== null) throw new Error(`dev/start.js ended with exitCode=${server.exitCode}`);
    if (Date.now() > deadline) throw new Error(`${API_URL}/health did not answer within START_TIMEOUT_MS=${START_TIMEOUT_MS}`);
    await sleep(POLL_INTERVAL_MS);
  }
};

const runTests = async () => {
  const startArguments = ['dev/start.js', '--reset', '--no-reload', '--without', 'worker,beat,metro,preview'];
  const server = spawn(process.execPath, startArguments, { cwd: ROOT_DIRECTORY, env, stdio: ['ignore', 'inherit', 'inherit'] });
  try {
    await waitForServer(server);
    const jestArguments = ['test', '--', '--config', 'test/integration/jest.config.js', ...process.argv.slice(2)];
    const { status } = spawnSync('npm', jestArguments, { cwd: APP_DIRECTORY, env: { ...env, API_URL }, stdio: 'inherit' });
    process.exitCode = status ?? 1;
  } finally {
    server.kill('SIGINT');
  }
};

runTests();
