import { getResponseBody } from './client';

export const postSignInCodeRequest = (api, email) => api.post('/auth/code', { email });

/** @returns {Promise<import('./schema').paths['/auth/verify']['post']['responses'][200]['content']['application/json']>} */
export const postSignInCode = (api, email, code) => api.post('/auth/verify', { email, code }).then(getResponseBody);

export const postSignOut = (api) => api.post('/auth/signout');
