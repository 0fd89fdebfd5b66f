const { randomInt, randomUUID } = require('node:crypto');
const { callApi } = require('./server');

/** Adds a client with an unused mobile to the advocate's case, and returns the client. */
const addClient = async (advocate, caseId, fields) => {
  const client = { name: 'Kavitha Shetty', mobile: String(randomInt(8_000_000_000, 9_000_000_000)), updatedAt: new Date().toISOString(), ...fields };
  await advocate.sendRequest('PUT', `/cases/${caseId}/clients/${randomUUID()}`, client);
  return client;
};

const setSmsFailure = (isFailing) => callApi('PUT', '/dev/gateways/sms', { body: { isFailing } });

module.exports = { addClient, setSmsFailure };
