import { COURT_TIMEOUT_MS, getResponseBody } from './client';
import { downloadFile, uploadFile } from './transfers';

/** @typedef {import('./schema').components['schemas']['Judgment']} Judgment */

const resolveIsFound = (request) =>
  request.then(
    () => true,
    (error) => (error.status === 404 ? false : Promise.reject(error))
  );

/** @returns {Promise<import('./schema').components['schemas']['Attachment']>} */
export const postAttachment = (account, { id, caseId, name, mime }, transferOptions) =>
  uploadFile(account, { url: `/cases/${caseId}/files`, fields: { id }, name, mime, ...transferOptions });

/** @returns {Promise<Judgment>} */
export const postJudgmentPdf = (account, { id, caseId, name, mime }, transferOptions) =>
  uploadFile(account, { url: `/cases/${caseId}/judgments/${id}/file`, name, mime, ...transferOptions });

/** @returns {Promise<Judgment>} with its `fileKey` */
export const postJudgmentFetch = (api, { id, caseId }, signal) =>
  api.post(`/cases/${caseId}/judgments/${id}/fetch`, undefined, { timeout: COURT_TIMEOUT_MS, signal }).then(getResponseBody);

export const fetchStoredFile = (account, key, transferOptions) => downloadFile(account, { url: `/files/${key}`, ...transferOptions });

export const hasStoredFile = (api, key) => resolveIsFound(api.head(`/files/${key}`));

/** Resolves to false if the file was already deleted. */
export const deleteStoredFile = (api, key) => resolveIsFound(api.delete(`/files/${key}`));
