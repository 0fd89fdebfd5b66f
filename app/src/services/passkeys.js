import { Platform } from 'react-native';
import { createApiClient } from '../api/client';
import {
  deletePasskey,
  fetchPasskeys,
  postAuthenticationOptionsRequest,
  postPasskey,
  postPasskeyAssertion,
  postRegistrationOptionsRequest,
} from '../api/passkeys';

const PASSKEY_NAME = Platform.OS === 'ios' ? 'iPhone passkey' : 'Android passkey';

export const listPasskeys = ({ api }) => fetchPasskeys(api);

/** Returns the new passkey, or null when the user cancels the phone's prompt. */
export const addPasskey = async ({ api, device }) => {
  const credential = await device.passkeys.create(await postRegistrationOptionsRequest(api));
  return credential && postPasskey(api, { credential, name: PASSKEY_NAME });
};

export const removePasskey = ({ api }, { passkeyId }) => deletePasskey(api, passkeyId);

/** Returns the session, `{token, user}`, or null when the user cancels the phone's prompt. */
export const verifyPasskey = async (device) => {
  const api = createApiClient({ apiUrl: device.config.apiUrl });
  const credential = await device.passkeys.get(await postAuthenticationOptionsRequest(api));
  return credential && postPasskeyAssertion(api, credential);
};
