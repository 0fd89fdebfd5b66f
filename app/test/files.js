import { addAttachment } from '../src/services/attachments';

export const buildPickedFile = (overrides) => ({ uri: 'content://deed', name: 'Deed.pdf', mime: 'application/pdf', sizeBytes: 2048, ...overrides });

/** Attaches "Deed.pdf" to `caseId` and returns the attachment's id. */
export const attachFile = (account, caseId = 'case-1') => addAttachment(account, { caseId, source: buildPickedFile() });

export const acceptUploads = ({ files }) => files.upload.mockResolvedValue({ status: 201, body: '{}' });

/** Makes each upload stop at half its bytes until it is aborted. */
export const stallUploads = ({ files }) =>
  files.upload.mockImplementation(({ signal, onProgress }) => {
    onProgress(0.5);
    return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
  });

export const acceptDownloads = ({ files }) =>
  files.download.mockImplementation(async ({ url, path }) => {
    await files.write(path, url);
    return { status: 200, body: '' };
  });

export const listFileNames = ({ files }) => [...files.contents.keys()].map((path) => path.split('/').at(-1));
