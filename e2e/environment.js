const { getIsolatedEnvironment } = require('../dev/environment');

const environment = getIsolatedEnvironment({ databaseSuffix: 'e2e', redisDatabaseIndex: 2, portOffset: 100 });

module.exports = {
  environment,
  API_URL: `http://127.0.0.1:${environment.API_PORT}`,
  PREVIEW_URL: `http://localhost:${environment.PREVIEW_PORT}`,
};
