const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');
const { API_DIRECTORY, APP_DIRECTORY, getDevEnvironment } = require('./environment');

const PYTHON = '.venv/bin/python';

const { values: options } = parseArgs({
  options: {
    without: { type: 'string', default: '' },
    reset: { type: 'boolean', default: false },
    'no-reload': { type: 'boolean', default: false },
  },
});
const shouldReload = !options['no-reload'];
const omittedNames = options.without.split(',');
const env = getDevEnvironment();

if (!fs.existsSync(path.join(API_DIRECTORY, PYTHON))) {
  console.error('api/.venv does not exist. Run `poetry -C api install` first.');
  process.exit(1);
}

const runOrExit = (command, commandArguments, cwd) => {
  if (spawnSync(command, commandArguments, { cwd, env, stdio: 'inherit' }).status !== 0) process.exit(1);
};

runOrExit(PYTHON, ['-m', 'dev.prepare', ...(options.reset ? ['--reset'] : [])], API_DIRECTORY);
// A page loads one bundle several times faster than the dev server's separate modules.
if (!shouldReload && !omittedNames.includes('preview')) runOrExit('npm', ['run', '--silent', 'preview:build'], APP_DIRECTORY);

const reloadFlag = shouldReload ? '--reload' : '';
const previewScript = shouldReload ? 'preview' : 'preview:serve';
const processes = [
  {
    name: 'api',
    address: `http://127.0.0.1:${env.API_PORT}`,
    cwd: API_DIRECTORY,
    command: `${PYTHON} -m uvicorn config.asgi:application --port ${env.API_PORT} --no-access-log --timeout-graceful-shutdown 1 ${reloadFlag}`,
  },
  {
    name: 'worker',
    cwd: API_DIRECTORY,
    command: `${PYTHON} -m celery --quiet --app config worker --queues celery,bulk --pool threads --concurrency 4`,
  },
  { name: 'beat', cwd: API_DIRECTORY, command: `${PYTHON} -m celery --quiet --app config beat --scheduler celery.beat.Scheduler` },
  { name: 'metro', address: `http://127.0.0.1:${env.METRO_PORT}`, cwd: APP_DIRECTORY, command: `npm start --silent -- --port ${env.METRO_PORT}` },
  { name: 'preview', address: `http://localhost:${env.PREVIEW_PORT}`, cwd: APP_DIRECTORY, command: `npm run --silent ${previewScript}` },
].filter(({ name }) => !omittedNames.includes(name));

for (const { name, address } of processes) {
  if (address) console.log(`${name.padEnd(8)} ${address}`);
}

concurrently(
  processes.map(({ name, cwd, command }) => ({ name, cwd, command, env })),
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }
).result.catch(() => process.exit(1));
