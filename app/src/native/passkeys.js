import { Passkey } from 'react-native-passkey';

const normalizeCredential = async (credentialPromise) => {
  try {
    const credential = await credentialPromise;
    // The library declares `type` and `rawId` optional, and the server requires both.
    return { ...credential, type: 'public-key', rawId: credential.rawId ?? credential.id };
  } catch (failure) {
    // The library rejects with a plain `{error, message}` object.
    if (failure.error === 'UserCancelled') return null;
    throw Object.assign(new Error(failure.message), { code: failure.error });
  }
};

export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: (options) => normalizeCredential(Passkey.create(options)),
  get: (options) => normalizeCredential(Passkey.get(options)),
};
