import { createBufferedEvent } from '../src/utils/bufferedEvent';
import { PermissionDeniedError } from '../src/utils/PermissionDeniedError';

/** `answer` is the permission after the prompt. `press(target)` taps a notification. */
export const createFakePushGateway = ({ permission = 'undetermined', answer = permission } = {}) => {
  const pressEvent = createBufferedEvent();
  let currentPermission = permission;
  return {
    permission: async () => currentPermission,
    register: async () => {
      currentPermission = answer;
      return answer === 'granted' ? 'push-token-1' : null;
    },
    onMessage: () => () => {},
    onPress: pressEvent.subscribe,
    press: pressEvent.emit,
  };
};

/** `displayed` holds every message shown, and `scheduled` maps each key to its message with a `timestamp`. */
export const createFakeNotifications = () => {
  const displayed = [];
  const scheduled = new Map();
  return {
    displayed,
    scheduled,
    display: async (message) => displayed.push(message),
    schedule: async (message, timestamp) => scheduled.set(message.key, { ...message, timestamp }),
    listScheduledKeys: async () => [...scheduled.keys()],
    cancelScheduled: async (key) => scheduled.delete(key),
    cancelAll: async () => {
      displayed.length = 0;
      scheduled.clear();
    },
  };
};

/** `events` maps each id to its event. `isPromptAccepted` is the user's answer to the permission prompt. */
export const createFakeCalendar = ({ hasPermission = false, isPromptAccepted = true } = {}) => {
  const events = new Map();
  let isGranted = hasPermission;
  let createdCount = 0;
  return {
    events,
    hasPermission: async () => isGranted,
    requestPermission: async () => {
      isGranted ||= isPromptAccepted;
      if (!isGranted) throw new PermissionDeniedError('calendar');
    },
    listEvents: async () => [...events.values()],
    saveEvent: async ({ id = `event-${++createdCount}`, ...fields }) => events.set(id, { id, ...fields }),
    removeEvent: async (id) => events.delete(id),
    removeCalendar: async () => events.clear(),
  };
};

/** Returns `openWebSocket`, whose `sockets` are those opened so far. A test calls their `onmessage` and `onclose`. */
export const createFakeWebSocketOpener = () => {
  const sockets = [];
  const openWebSocket = (url, protocols) => {
    const socket = {
      url,
      protocols,
      sentMessages: [],
      isClosed: false,
      send: (message) => socket.sentMessages.push(message),
      close: () => {
        socket.isClosed = true;
      },
    };
    sockets.push(socket);
    return socket;
  };
  return Object.assign(openWebSocket, { sockets });
};
