const { setTimeout: sleep } = require('node:timers/promises');

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 500;

const isServerHealthy = (apiUrl) =>
  fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false
  );

/** Resolves when the API that the child process `server` starts answers at `apiUrl`. */
const waitForServer = async (server, apiUrl) => {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerHealthy(apiUrl))) {
    if (server.exitCode !== null) throw new Error(`the server of apiUrl=${apiUrl} ended with exitCode=${server.exitCode}`);
    if (Date.now() > deadline) throw new Error(`${apiUrl}/health did not answer within START_TIMEOUT_MS=${START_TIMEOUT_MS}`);
    await sleep(POLL_INTERVAL_MS);
  }
};

module.exports = { waitForServer };
