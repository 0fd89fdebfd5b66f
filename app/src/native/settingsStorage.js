import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('settings');

export const settingsStorage = {
  get: (key) => storage.getItem(key),
  set: (key, value) => storage.setItem(key, value),
  remove: (key) => storage.removeItem(key),
};
