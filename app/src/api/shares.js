import { getResponseBody } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Share']>} the new share, or the existing one with that email */
export const postShare = (api, caseId, body) => api.post(`/cases/${caseId}/shares`, body).then(getResponseBody);

export const deleteShare = (api, caseId, shareId) => api.delete(`/cases/${caseId}/shares/${shareId}`);
