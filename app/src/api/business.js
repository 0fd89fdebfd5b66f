import { getResponseBody } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Case']>} */
export const putBusinessPage = (api, { caseId, hearingDate }, body) =>
  api.put(`/cases/${caseId}/business/${hearingDate}`, body).then(getResponseBody);
