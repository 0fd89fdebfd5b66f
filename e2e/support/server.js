const { randomInt, randomUUID } = require('node:crypto');
const { API_URL } = require('../environment');
const { getDateFromToday } = require('./dates');

const callApi = async (method, path, { token, body } = {}) => {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned status=${response.status} body=${text}`);
  return text ? JSON.parse(text) : null;
};

/** Returns what the fake senders recorded, newest first. */
const listMessages = (channel, to) => callApi('GET', `/dev/messages?${new URLSearchParams({ channel, to })}`);

const readSignInCode = async (email) => {
  const [message] = await listMessages('email', email);
  return message.text.match(/\b\d{6}\b/)[0];
};

/** Changes what the fake eCourts answers for `cnr`: `{ record, nextHearing, failure, business }`. */
const updateCourtRecord = (cnr, changes) => callApi('PUT', `/dev/court-records/${cnr}`, { body: changes });

const runJob = (name, now) => callApi('POST', `/dev/jobs/${name}`, { body: { now } });

const generateCnr = () => `KAMS02${randomInt(500_000, 1_000_000)}2022`;

const generateEmail = () => `advocate.${randomUUID().slice(0, 8)}@example.com`;

/** Stores a pending case with one hearing in the fake eCourts and returns its CNR. `openApiFields` override keys of the Open API record. */
const createCourtRecord = async ({
  nextHearing = getDateFromToday(10),
  lastHearing = getDateFromToday(-20),
  business = 'PW1 examined in chief.',
  ...openApiFields
} = {}) => {
  const cnr = generateCnr();
  const court = 'II Addl. Senior Civil Judge';
  const record = {
    cino: cnr,
    type_name: 'O.S.',
    reg_no: '448',
    reg_year: '2022',
    date_of_filing: '2022-06-14',
    pend_disp: 'P',
    pet_name: 'Kavitha Shetty',
    res_name: 'Prakash Builders',
    pet_adv: 'Meera Rao',
    desgname: court,
    establishment_name: 'Senior Civil Court, Mysuru',
    dist_name: 'Mysuru',
    state_name: 'Karnataka',
    purpose_name: 'Evidence',
    date_last_list: lastHearing,
    date_next_list: nextHearing,
    historyofcasehearing: { sr_no1: { desgname: court, business_date: lastHearing, hearing_date: nextHearing, purpose_of_listing: 'Evidence' } },
    ...openApiFields,
  };
  await updateCourtRecord(cnr, { record, business: { [lastHearing]: business } });
  return cnr;
};

/** Signs in through the API, as another of the advocate's devices would. */
const signInToApi = async (email = generateEmail()) => {
  await callApi('POST', '/auth/code', { body: { email } });
  const session = await callApi('POST', '/auth/verify', { body: { email, code: await readSignInCode(email) } });
  const sendRequest = (method, path, body) => callApi(method, path, { token: session.token, body });
  return {
    email,
    session,
    sendRequest,
    /** Creates a court record from `recordFields` and adds it to this account. Returns the case. */
    addCase: async (recordFields) => sendRequest('POST', '/cases', { id: randomUUID(), cnr: await createCourtRecord(recordFields) }),
    listCases: async () => (await sendRequest('GET', '/cases')).cases,
    getCase: (caseId) => sendRequest('GET', `/cases/${caseId}`),
  };
};

module.exports = { callApi, createCourtRecord, generateCnr, generateEmail, listMessages, readSignInCode, runJob, signInToApi, updateCourtRecord };
