import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import axios, { AxiosError } from 'axios';
import { createApiClient, getResponseBody } from '../../src/api/client';
import { getCase } from '../../src/database/cases';
import { getUser } from '../../src/database/user';
import { closeAccount, openAccount } from '../../src/services/account';
import { expireSession, loadSession, requestSignInCode, saveSession, verifySignInCode } from '../../src/services/session';
import { syncOnce } from '../account';
import { createFakeDevice } from '../fakeDevice';

// The session service imports AppState, which these tests never reach.
jest.mock('react-native', () => ({}));

const apiUrl = process.env.API_URL;
const sendRequest = axios.getAdapter('http');

/** Stores a record, or a failure, in the dev server's fake eCourts. */
export const putCourtRecord = (cnr, body) => axios.put(`${apiUrl}/dev/court-records/${cnr}`, body);

const createDevice = () => createFakeDevice({ config: { apiUrl } });

const signIn = async (email) => {
  await requestSignInCode(createDevice(), email);
  const [{ text }] = await axios.get(`${apiUrl}/dev/messages`, { params: { channel: 'email', to: email } }).then(getResponseBody);
  return verifySignInCode(createDevice(), email, text.match(/\b\d{6}\b/)[0]);
};

/** Signs in a new user with the code that the dev server recorded, and returns `{token, user}`. */
export const signUp = () => signIn(`${randomUUID()}@example.com`);

/** Returns the session's account on `device`. It is offline except during `syncPhone`. */
export const openPhone = async (session, device = createDevice()) => {
  await saveSession(device, session);
  const account = await openAccount(device, await loadSession(device));
  account.sync.setOnline(false);
  return account;
};

/** Ends the phone's session as a 401 does, signs in with the same email, and returns the account that opens. */
export const signInAgain = async (phone) => {
  const { email } = await getUser(phone.database);
  await closeAccount(phone);
  await expireSession(phone, email);
  return openPhone(await signIn(email), phone.device);
};

/** Syncs once. With `fault`, the connection drops at the request `requestIndex`, before or after the server has handled it. */
export const syncPhone = async (phone, fault = null) => {
  let requestCount = 0;
  phone.api.defaults.adapter = async (config) => {
    const requestIndex = requestCount++;
    if (!fault || requestIndex < fault.requestIndex) return sendRequest(config);
    if (requestIndex === fault.requestIndex && fault.isDelivered) await sendRequest({ ...config, validateStatus: null });
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  await syncOnce(phone);
};

export const syncBothPhones = async ([firstPhone, secondPhone]) => {
  for (const phone of [firstPhone, secondPhone, firstPhone]) await syncPhone(phone);
};

const sortById = (cases) => cases.toSorted((first, second) => first.id.localeCompare(second.id));

export const fetchServerCases = async ({ token }) => {
  const { cases } = await createApiClient({ apiUrl, token }).get('/cases').then(getResponseBody);
  return sortById(cases);
};

/** Returns every case that the phone lists, without the fields that only the app derives. */
export const readPhoneCases = async ({ database }) => {
  const rows = await database.query('SELECT id FROM cases');
  const cases = await Promise.all(rows.map(({ id }) => getCase(database, { caseId: id })));
  return sortById(cases.map(({ nextDateSource, nextPurpose, isFetched, lastHeardDate, hasUnnotifiedClient, ...courtCase }) => courtCase));
};
