import { uploadFile } from './transfers';

/**
 * The server identifies the format by the content, so the file's name and type are not sent.
 * @returns {Promise<import('./schema').components['schemas']['ImportResult']>}
 */
export const postImport = (account, { path, fields, signal, onProgress }) =>
  uploadFile(account, { url: '/imports', path, name: 'cases', mime: 'application/octet-stream', fields, signal, onProgress });
