import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifications } from './notifications';
import { forwardLaunchPress, listenForPresses, pushGateway } from './pushGateway';
import { settingsStorage } from './settingsStorage';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  ...require('@notifee/react-native/dist/types/Trigger'),
  default: {
    createChannel: async ({ id }) => id,
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: async () => ({ notification: { data: { caseId: 'case-1' } } }),
    getNotificationSettings: async () => ({ authorizationStatus: 0 }),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));
jest.mock('./settingsStorage', () => ({ settingsStorage: require('../../test/fakeDevice').createFakeDevice().settingsStorage }));

const MESSAGE = { key: 'case:case-1', title: 'R & D', body: 'Date awaited\n<b>A</b>', hasSound: false, caseId: 'case-1', date: null };

beforeEach(async () => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  await settingsStorage.remove('pushToken');
});

describe('notifications', () => {
  it('escapes the text that Android parses as HTML', async () => {
    await notifications.display(MESSAGE);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({ title: 'R &amp; D', body: 'Date awaited<br>&lt;b&gt;A&lt;/b&gt;' });
  });

  it('passes plain text and no null data on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await notifications.display({ ...MESSAGE, hasSound: true });

    expect(notifee.displayNotification).toHaveBeenCalledWith({
      id: 'case:case-1',
      title: 'R & D',
      body: 'Date awaited\n<b>A</b>',
      data: { caseId: 'case-1' },
      ios: { sound: 'default' },
    });
  });

  it('lists a message without its banner on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await notifications.display({ ...MESSAGE, isBannerHidden: true });

    expect(notifee.displayNotification.mock.lastCall[0].ios).toEqual({ foregroundPresentationOptions: { banner: false, list: true } });
  });

  it.each([
    [true, 'alerts'],
    [false, 'updates'],
  ])('chooses the Android channel for hasSound=%s', async (hasSound, expectedChannelId) => {
    await notifications.display({ ...MESSAGE, hasSound });

    expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe(expectedChannelId);
  });

  it('schedules with an inexact alarm that is allowed while idle', async () => {
    await notifications.schedule(MESSAGE, 1_800_000_000_000);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({ type: 0, timestamp: 1_800_000_000_000, alarmManager: { type: 1 } });
  });
});

describe('pushGateway', () => {
  it('reports a denial on Android only after the prompt', async () => {
    const results = [await pushGateway.permission(), await pushGateway.register(), await pushGateway.permission()];

    expect(results).toEqual(['undetermined', null, 'denied']);
  });

  it('prompts once', async () => {
    await pushGateway.register();
    await pushGateway.register();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('keeps the tap that launched the app for the first listener', async () => {
    const listener = jest.fn();
    await forwardLaunchPress();

    pushGateway.onPress(listener)();
    pushGateway.onPress(listener)();

    expect(listener.mock.calls).toEqual([[{ caseId: 'case-1' }]]);
  });

  it('reports a tap made while the app is in the background', async () => {
    const listener = jest.fn();
    listenForPresses();
    pushGateway.onPress(listener);
    const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;

    await handleBackgroundEvent({ type: 1, detail: { notification: { data: { date: '2027-01-11' } } } });

    expect(listener).toHaveBeenCalledWith({ date: '2027-01-11' });
  });
});
