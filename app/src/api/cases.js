import { COURT_TIMEOUT_MS, getResponseBody } from './client';

/** @typedef {import('./schema').components['schemas']['Case']} Case */

/** @returns {Promise<import('./schema').paths['/cases']['get']['responses'][200]['content']['application/json']>} */
export const fetchCasePage = (api, cursor) => api.get('/cases', { params: { since: cursor } }).then(getResponseBody);

/** @returns {Promise<import('./schema').paths['/cases/preview']['post']['responses'][200]['content']['application/json']>} */
export const postCasePreview = (api, body) => api.post('/cases/preview', body, { timeout: COURT_TIMEOUT_MS }).then(getResponseBody);

/** @returns {Promise<Case>} the new case, or the owner's existing case with that CNR */
export const postCase = (api, body) => api.post('/cases', body, { timeout: COURT_TIMEOUT_MS }).then(getResponseBody);

/** @returns {Promise<Case>} */
export const postCaseRefresh = (api, caseId, body) => api.post(`/cases/${caseId}/refresh`, body, { timeout: COURT_TIMEOUT_MS }).then(getResponseBody);

/** @returns {Promise<Case>} */
export const putCase = (api, caseId, body) => api.put(`/cases/${caseId}`, body, { timeout: COURT_TIMEOUT_MS }).then(getResponseBody);

export const deleteCase = (api, caseId, params) => api.delete(`/cases/${caseId}`, { params });

/**
 * @param {import('axios').AxiosInstance} api
 * @param {{caseId: string, collection: 'notes' | 'adjournments' | 'clients', recordKey: string}} record
 * @returns {Promise<Case>}
 */
export const putCaseRecord = (api, { caseId, collection, recordKey }, body) =>
  api.put(`/cases/${caseId}/${collection}/${recordKey}`, body).then(getResponseBody);

export const deleteCaseRecord = (api, { caseId, collection, recordKey }, params) =>
  api.delete(`/cases/${caseId}/${collection}/${recordKey}`, { params });

export const postDateChangeAcknowledgement = (api, caseId, body) => api.post(`/cases/${caseId}/acknowledge-date-change`, body);
