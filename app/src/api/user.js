import { getResponseBody } from './client';

/** @typedef {import('./schema').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export const fetchUser = (api) => api.get('/me').then(getResponseBody);

/** @returns {Promise<User>} */
export const putUser = (api, fields) => api.put('/me', fields).then(getResponseBody);

export const postAutoSmsRequest = (api) => api.post('/me/auto-sms-request');

export const deleteUser = (api) => api.delete('/me');
