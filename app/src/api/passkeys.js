import { getResponseBody } from './client';

/** @typedef {import('./schema').components['schemas']['Passkey']} Passkey */

/** @returns {Promise<Passkey[]>} */
export const fetchPasskeys = (api) => api.get('/me/passkeys').then(getResponseBody);

export const postRegistrationOptionsRequest = (api) => api.post('/me/passkeys/options').then(getResponseBody);

/** @returns {Promise<Passkey>} */
export const postPasskey = (api, { credential, name }) => api.post('/me/passkeys', { credential, name }).then(getResponseBody);

export const deletePasskey = (api, passkeyId) => api.delete(`/me/passkeys/${passkeyId}`);

export const postAuthenticationOptionsRequest = (api) => api.post('/auth/passkey/options').then(getResponseBody);

/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export const postPasskeyAssertion = (api, credential) => api.post('/auth/passkey/verify', { credential }).then(getResponseBody);
