const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'api');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');

const DEFAULTS = {
  DATABASE_URL: 'postgres://postgres@127.0.0.1:5432/peshi_dev',
  REDIS_URL: 'redis://127.0.0.1:6379/0',
  API_PORT: '8000',
  PREVIEW_PORT: '5173',
  METRO_PORT: '8081',
};

/** Returns the environment of the dev processes: the shell's variables, then `.env`, then the defaults. */
const getDevEnvironment = () => {
  if (fs.existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return { ...DEFAULTS, ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1' };
};

/** Returns the dev environment with its own database, Redis database and ports, so that it can run beside `npm run dev`. */
const getIsolatedEnvironment = ({ databaseSuffix, redisDatabaseIndex, portOffset }) => {
  const environment = getDevEnvironment();
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname += `_${databaseSuffix}`;
  const redisUrl = new URL(environment.REDIS_URL);
  redisUrl.pathname = `/${redisDatabaseIndex}`;
  return {
    ...environment,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    API_PORT: String(Number(environment.API_PORT) + portOffset),
    PREVIEW_PORT: String(Number(environment.PREVIEW_PORT) + portOffset),
  };
};

module.exports = { API_DIRECTORY, APP_DIRECTORY, ROOT_DIRECTORY, getDevEnvironment, getIsolatedEnvironment };
