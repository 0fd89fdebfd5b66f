import { afterEach } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import axios from 'axios';
import { createStore, Provider } from 'jotai';
import { stopReminders } from '../src/services/reminders/reminders';
import { DeviceContext } from '../src/state/device';
import { useAccount, useSession, useSessionActions, useUser } from '../src/state/session';
import { buildUser } from './factories';
import { buildCasePage, createFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';

const openAccounts = new Set();

afterEach(() => {
  openAccounts.forEach((account) => {
    account.sync.stop();
    stopReminders(account);
  });
  openAccounts.clear();
});

/** Launches a session on `device` and renders `element` while it is signed in. `current` holds the latest `{session, actions, account, user}`. */
export const renderSession = async (element, { device, fakeApi }) => {
  axios.defaults.adapter = fakeApi.adapter;
  const store = createStore();
  const current = {};

  const SessionProbe = ({ children }) => {
    Object.assign(current, { session: useSession(), actions: useSessionActions(), account: useAccount(), user: useUser() });
    if (current.account) openAccounts.add(current.account);
    return current.session.status === 'signedIn' ? children : null;
  };
  const Wrapper = ({ children }) => (
    <DeviceContext.Provider value={device}>
      <Provider store={store}>
        <SessionProbe>{children}</SessionProbe>
      </Provider>
    </DeviceContext.Provider>
  );

  render(element, { wrapper: Wrapper });
  await act(async () => current.actions.restoreSession());
  await act(async () => current.account?.sync.requestSync());
  return current;
};

/** Renders `element` for a signed-in `user` whose first pull has brought `cases`. */
export const renderSignedIn = async (element, { cases = [], user = buildUser(), device = createFakeDevice() } = {}) => {
  const fakeApi = createFakeApi(user);
  fakeApi.setResponse('GET /cases', ({ params, token }) => ({ data: buildCasePage({ cases: token === 'token-1' && !params.since ? cases : [] }) }));
  const current = await renderSession(element, { device, fakeApi });
  await act(async () => current.actions.startSession({ token: 'token-1', user }));
  await act(async () => current.account.sync.requestSync());
  return { current, account: current.account, device, fakeApi };
};
