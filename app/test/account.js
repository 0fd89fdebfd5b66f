import { afterEach } from '@jest/globals';
import { openAccount } from '../src/services/account';
import { applyCasePage } from '../src/sync/pullChanges';
import { buildUser } from './factories';
import { buildCasePage, createFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';

const openAccounts = [];

afterEach(() => openAccounts.splice(0).forEach(({ sync }) => sync.stop()));

/** Stores `cases` as if a pull had brought them. */
export const storeCases = ({ database }, cases) => applyCasePage(database, buildCasePage({ cases }));

/** Returns an offline account that holds `cases`. Its requests go to its `fakeApi`. */
export const createTestAccount = async ({ cases = [], user = buildUser(), device = createFakeDevice() } = {}) => {
  const account = await openAccount(device, { token: 'token-1', user });
  const fakeApi = createFakeApi(user);
  account.api.defaults.adapter = fakeApi.adapter;
  account.sync.setOnline(false);
  openAccounts.push(account);
  await storeCases(account, cases);
  return { ...account, fakeApi };
};

/** Goes online for one sync. */
export const syncOnce = async ({ sync }) => {
  sync.setOnline(true);
  await sync.syncNow();
  sync.setOnline(false);
};
