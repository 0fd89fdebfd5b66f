import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildCase, buildUser } from '../../test/factories';
import { createFakeApi } from '../../test/fakeApi';
import { createFakeDevice } from '../../test/fakeDevice';
import { renderSession, renderSignedIn } from '../../test/renderSignedIn';
import { getCase } from '../database/cases';
import { NewerDatabaseError } from '../database/migrate';
import { updateUser } from '../services/account';
import { saveNote } from '../services/notes';

const NOTE = { caseId: 'case-1', hearingDate: '2026-11-24', text: 'Cross PW2' };
const PUT_NOTE = 'PUT /cases/case-1/notes/2026-11-24';

const signIn = async (current, session) => {
  await act(async () => current.actions.startSession(session));
  await act(async () => current.account.sync.requestSync());
};

const renderExpiredSession = async () => {
  const { current, account, fakeApi } = await renderSignedIn(null, { cases: [buildCase()] });
  fakeApi.setResponse(PUT_NOTE, { status: 401 });
  await act(async () => {
    await saveNote(account, NOTE);
    await account.sync.requestSync();
  });
  fakeApi.setResponse(PUT_NOTE, { data: buildCase() });
  return { current, fakeApi };
};

it('signs in with a verified code', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('POST /auth/verify', { data: { token: 'token-1', user: buildUser() } });
  const current = await renderSession(null, { device: createFakeDevice(), fakeApi });

  await act(async () => current.actions.verifyCode('meera@example.com', '123456'));

  expect(current).toMatchObject({ session: { status: 'signedIn' }, account: { token: 'token-1' } });
});

it("starts offline with the user's unsent changes", async () => {
  const { account, device, fakeApi } = await renderSignedIn(null);
  device.network.setOnline(false);
  await act(async () => updateUser(account, { digestTime: '06:30' }));

  const relaunched = await renderSession(null, { device, fakeApi });

  expect(relaunched).toMatchObject({ session: { status: 'signedIn' }, user: { name: 'Meera Rao', digestTime: '06:30' } });
});

it('refreshes the user when the app returns to the foreground', async () => {
  const { current, fakeApi } = await renderSignedIn(null);
  fakeApi.setResponse('GET /me', { data: buildUser({ autoSmsEnabled: true }) });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  await act(async () => handleAppStateChange('active'));

  expect(current.user.autoSmsEnabled).toBe(true);
});

it('fails on a database from a newer version', async () => {
  const { account, device, fakeApi } = await renderSignedIn(null);
  await account.database.query('PRAGMA user_version = 999');

  const relaunched = await renderSession(null, { device, fakeApi });

  expect(relaunched.session).toMatchObject({ status: 'failed', error: expect.any(NewerDatabaseError) });
});

describe('after a 401', () => {
  it('returns to sign-in', async () => {
    const { current } = await renderExpiredSession();

    expect(current.session).toMatchObject({ status: 'signedOut', expiredEmail: 'meera@example.com' });
  });

  it('resumes the outbox for the same account', async () => {
    const { current, fakeApi } = await renderExpiredSession();

    await signIn(current, { token: 'token-2', user: buildUser() });

    expect(fakeApi.listWrites()).toMatchObject([{ token: 'token-1' }, { token: 'token-2', body: { text: 'Cross PW2' } }]);
  });

  it('neither shows nor sends the data for another account', async () => {
    const { current, fakeApi } = await renderExpiredSession();

    await signIn(current, { token: 'token-2', user: buildUser({ id: 'user-2', email: 'arjun@example.com' }) });

    expect(await getCase(current.account.database, NOTE)).toBeNull();
    expect(fakeApi.listWrites()).toMatchObject([{ token: 'token-1' }]);
  });
});

describe('signing out without a connection', () => {
  it("removes the account's data", async () => {
    const { current, device } = await renderSignedIn(null, { cases: [buildCase()] });
    device.network.setOnline(false);

    await act(async () => current.actions.signOut());
    await signIn(current, { token: 'token-2', user: buildUser() });

    expect(await getCase(current.account.database, NOTE)).toBeNull();
  });

  it('revokes the token at the next launch', async () => {
    const { current, device } = await renderSignedIn(null);
    await act(async () => current.actions.signOut());
    const fakeApi = createFakeApi();

    const relaunched = await renderSession(null, { device, fakeApi });

    expect(relaunched.session.status).toBe('signedOut');
    expect(fakeApi.requests).toMatchObject([{ route: 'POST /auth/signout', token: 'token-1' }]);
  });
});
