import { createFakeCalendar, createFakeNotifications, createFakePushGateway, createFakeWebSocketOpener } from './fakeReminders';
import { createFakeFiles } from './fakeFiles';
import { openMemoryConnection } from './sqlite';

const createFakeStorage = () => {
  const values = new Map();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => values.set(key, value),
    remove: async (key) => values.delete(key),
  };
};

const createFakeDatabaseOpener = () => {
  const connections = new Map();
  return {
    open: async (name) => {
      if (!connections.has(name)) connections.set(name, openMemoryConnection());
      return connections.get(name);
    },
  };
};

const createFakeNetwork = () => {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: (value) => {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
};

/** Returns an in-memory `device`. `overrides` adds or replaces capabilities. */
export const createFakeDevice = (overrides = {}) => ({
  config: { apiUrl: 'https://api.peshi.test', appVersion: '1.0.0' },
  database: createFakeDatabaseOpener(),
  secureStorage: createFakeStorage(),
  settingsStorage: createFakeStorage(),
  network: createFakeNetwork(),
  files: createFakeFiles(),
  calendar: createFakeCalendar(),
  notifications: createFakeNotifications(),
  openWebSocket: createFakeWebSocketOpener(),
  pushGateway: createFakePushGateway(),
  ...overrides,
});
