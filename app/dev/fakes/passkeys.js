const serializeCredential = async (credentialPromise) => {
  try {
    return (await credentialPromise).toJSON();
  } catch (error) {
    if (error.name === 'NotAllowedError') return null;
    throw Object.assign(new Error(error.message), { code: error.name === 'InvalidStateError' ? 'CredentialAlreadyExists' : 'RequestFailed' });
  }
};

export const passkeys = {
  isSupported: () => Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
  create: async (options) =>
    serializeCredential(navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) })),
  get: async (options) => serializeCredential(navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) })),
};
