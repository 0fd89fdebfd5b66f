import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

export const secureStorage = {
  get: async (key) => {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  set: async (key, value) => {
    // A background fetch reads the session token while the phone is locked.
    await setGenericPassword(key, value, { service: key, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  },
  remove: async (key) => {
    await resetGenericPassword({ service: key });
  },
};
