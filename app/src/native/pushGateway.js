import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { createBufferedEvent } from '../utils/bufferedEvent';
import { settingsStorage } from './settingsStorage';

const TOKEN_STORAGE_KEY = 'pushToken';

const pressEvent = createBufferedEvent();

const forwardPress = async ({ type, detail }) => {
  if (type === EventType.PRESS) pressEvent.emit(detail.notification.data ?? {});
};

/** Call it when the bundle loads: the system can report a tap before any component exists. */
export const listenForPresses = () => {
  notifee.onForegroundEvent(forwardPress);
  notifee.onBackgroundEvent(forwardPress);
};

/** Reports the tap that started the Android activity. iOS reports it as an ordinary event. */
export const forwardLaunchPress = async () => {
  const detail = Platform.OS === 'android' && (await notifee.getInitialNotification());
  if (detail) await forwardPress({ type: EventType.PRESS, detail });
};

const getPermission = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  // Android reports DENIED before the first prompt too. The token exists only after that prompt.
  const hasAsked = Platform.OS === 'android' ? await settingsStorage.get(TOKEN_STORAGE_KEY) : authorizationStatus === AuthorizationStatus.DENIED;
  return hasAsked ? 'denied' : 'undetermined';
};

/** The PushGateway. There is no push vendor: `services/reminders/pushes.js` reads each push from the server and displays it. */
export const pushGateway = {
  /** Resolves to "granted", "denied" or "undetermined". */
  permission: getPermission,

  /** Prompts if the permission is undetermined. Resolves to this installation's token, or to null without the permission. */
  register: async () => {
    if ((await getPermission()) === 'undetermined') await notifee.requestPermission();
    const token = (await settingsStorage.get(TOKEN_STORAGE_KEY)) ?? generateUuid();
    await settingsStorage.set(TOKEN_STORAGE_KEY, token);
    return (await getPermission()) === 'granted' ? token : null;
  },

  /** Calls `listener()` when a push or a scheduled digest appears while the app is open. Returns the function that unsubscribes. */
  onMessage: (listener) => notifee.onForegroundEvent(({ type }) => type === EventType.DELIVERED && listener()),

  /** Calls `listener({caseId?, date?})` for each tap, and for the last one made before this call. Returns the function that unsubscribes. */
  onPress: pressEvent.subscribe,
};
