import { act, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { createStore } from 'jotai';
import { buildCase, buildUser } from '../../../test/factories';
import { buildCasePage, createFakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createFakeCalendar, createFakePushGateway } from '../../../test/fakeReminders';
import { renderSignedIn } from '../../../test/renderSignedIn';
import { syncInBackground } from '../../state/backgroundSync';
import { restoreAccount } from '../../state/sessionLifecycle';
import { addDays, getToday } from '../../utils/dates';
import { saveSession } from '../session';
import { refreshCaseWithoutBanner, refreshReminders, stopReminders, waitForReminders } from './reminders';

const NEXT_DATE = addDays(getToday(), 5);
const UPCOMING_CASE = buildCase({ nextHearing: NEXT_DATE });
const USER = buildUser({ calendarSync: true });
const PUSH = { id: 1, key: 'case:case-1', title: 'Date updated', body: 'Date awaited', hasSound: false, caseId: 'case-1', date: null };

const createDevice = (permission = 'granted') =>
  createFakeDevice({ pushGateway: createFakePushGateway({ permission }), calendar: createFakeCalendar({ hasPermission: true }) });

const signIn = (options) => renderSignedIn(null, { user: USER, device: createDevice(), ...options });

const queuePush = (fakeApi, push = PUSH) => {
  fakeApi.setResponse('GET /notifications', { data: [push] });
  fakeApi.setResponse('POST /notifications/acknowledge', () => {
    fakeApi.setResponse('GET /notifications', { data: [] });
    return { status: 204 };
  });
};

const receiveEvent = (device, data) => act(async () => device.openWebSocket.sockets[0].onmessage({ data }));

it.each(['push', 'ready'])('shows and acknowledges a queued push on the "%s" event', async (event) => {
  const { device, fakeApi } = await signIn();
  queuePush(fakeApi);

  await receiveEvent(device, event);

  await waitFor(() => expect(fakeApi.listWrites().at(-1).body).toEqual({ ids: [1] }));
  expect(device.notifications.displayed).toEqual([PUSH]);
});

it('shows a push once when its acknowledgement is lost', async () => {
  const { account, device, fakeApi } = await signIn();
  queuePush(fakeApi);
  fakeApi.setResponse('POST /notifications/acknowledge', NETWORK_FAILURE);

  await refreshReminders(account);
  await refreshReminders(account);

  expect(device.notifications.displayed).toEqual([PUSH]);
});

describe('a push during the user’s own check of case-1', () => {
  const checkCase = (account, fakeApi) => {
    fakeApi.setResponse('POST /cases/case-1/refresh', { data: UPCOMING_CASE });
    return act(() => refreshCaseWithoutBanner(account, { caseId: 'case-1' }).then(() => waitForReminders(account)));
  };

  it.each([
    ['has no banner', {}, true],
    ['keeps its banner for a date moved earlier', { hasSound: true }, undefined],
    ['keeps its banner for another case', { caseId: 'case-2' }, undefined],
  ])('%s', async (description, pushFields, expectedIsBannerHidden) => {
    const { account, device, fakeApi } = await signIn();
    queuePush(fakeApi, { ...PUSH, ...pushFields });

    await checkCase(account, fakeApi);

    expect(device.notifications.displayed.map(({ isBannerHidden }) => isBannerHidden)).toEqual([expectedIsBannerHidden]);
  });

  it('does not affect a later push', async () => {
    const { account, device, fakeApi } = await signIn();
    await checkCase(account, fakeApi);
    queuePush(fakeApi);

    await refreshReminders(account);

    expect(device.notifications.displayed).toEqual([PUSH]);
  });
});

it('pulls a change and updates the calendar on the "changed" event', async () => {
  const { device, fakeApi } = await signIn();
  fakeApi.setResponse('GET /cases', { data: buildCasePage({ cases: [UPCOMING_CASE] }) });

  await receiveEvent(device, 'changed');

  await waitFor(() => expect([...device.calendar.events.values()]).toMatchObject([{ date: NEXT_DATE }]));
});

it.each([
  ['granted', 'push-token-1'],
  ['denied', null],
])('registers the token for the permission "%s"', async (permission, expectedToken) => {
  const { fakeApi } = await signIn({ device: createDevice(permission) });

  expect(fakeApi.listWrites()).toMatchObject([{ route: 'PUT /me/push-token', body: { pushToken: expectedToken } }]);
});

it('ends the session when the server closes the socket as unauthorized', async () => {
  const { current, device, fakeApi } = await signIn();
  fakeApi.setResponse('GET /cases', { status: 401 });

  await act(async () => device.openWebSocket.sockets[0].onclose({ code: 4401 }));

  await waitFor(() => expect(current.session.status).toBe('signedOut'));
});

it.each([
  ['meera@example.com', 2],
  ['arjun@example.com', 0],
])('keeps the digests of an expired session only for the same account: %s', async (email, expectedDigestCount) => {
  const { account, device, fakeApi } = await signIn({ cases: [UPCOMING_CASE] });
  fakeApi.setResponse('GET /cases', { status: 401 });
  await act(account.sync.syncNow);

  await saveSession(device, { token: 'token-2', user: buildUser({ email }) });

  expect(device.notifications.scheduled.size).toBe(expectedDigestCount);
});

it('removes the events, the notifications and the socket at sign-out', async () => {
  const { account, current, device, fakeApi } = await signIn({ cases: [UPCOMING_CASE] });
  const { calendar, notifications, openWebSocket } = device;
  const getCounts = () => [calendar.events.size, notifications.scheduled.size, notifications.displayed.length];
  queuePush(fakeApi);
  await refreshReminders(account);
  const initialCounts = getCounts();

  await act(() => Promise.all([refreshReminders(account), current.actions.signOut()]));

  expect(initialCounts).toEqual([1, 2, 1]);
  expect(getCounts()).toEqual([0, 0, 0]);
  expect(openWebSocket.sockets).toMatchObject([{ isClosed: true }]);
});

describe('syncInBackground', () => {
  it('pulls, shows missed pushes and updates the reminders without a rendered app', async () => {
    const [store, device, fakeApi] = [createStore(), createDevice(), createFakeApi(USER)];
    axios.defaults.adapter = fakeApi.adapter;
    await saveSession(device, { token: 'token-1', user: USER });
    fakeApi.setResponse('GET /cases', { data: buildCasePage({ cases: [UPCOMING_CASE] }) });
    queuePush(fakeApi);

    const [account] = await Promise.all([restoreAccount(store, device), syncInBackground(store, device)]);
    stopReminders(account);

    expect(device.notifications.displayed).toEqual([PUSH]);
    expect([device.calendar.events.size, device.notifications.scheduled.size]).toEqual([1, 2]);
  });

  it('sends no request when nobody is signed in', async () => {
    const fakeApi = createFakeApi();
    axios.defaults.adapter = fakeApi.adapter;

    await syncInBackground(createStore(), createDevice());

    expect(fakeApi.requests).toEqual([]);
  });
});
