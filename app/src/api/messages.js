import { getResponseBody } from './client';

/** @returns {Promise<import('./schema').components['schemas']['MessageLog']>} the queued message, or the existing one with that id */
export const postMessage = (api, caseId, body) => api.post(`/cases/${caseId}/messages`, body).then(getResponseBody);
