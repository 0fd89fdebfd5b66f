import { readFile } from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import { getAbsolutePath, moveIntoFilesDirectory, runWithTemporaryPath } from './filesDirectory';

/** Returns the response of the task that `startTask` creates, or null if `signal` aborts. */
const runAbortableTask = async (startTask, signal) => {
  if (signal?.aborted) return null;
  const task = startTask();
  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } catch (error) {
    if (signal?.aborted) return null;
    throw error;
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
};

// `totalBytes` is -1 for a response without Content-Length.
const createProgressListener = (onProgress) => (transferredBytes, totalBytes) => {
  if (totalBytes > 0) onProgress?.(transferredBytes / totalBytes);
};

// The library writes `filename` into the part's header unescaped.
const escapeFilename = (name) => name.replace(/["\\\r\n]/g, encodeURIComponent);

export const fileTransfers = {
  /** Posts `fields` and the file at `path` as a multipart form. */
  upload: async ({ url, path, name, mime, fields = {}, headers, signal, onProgress }) => {
    const parts = [
      ...Object.entries(fields).map(([fieldName, value]) => ({ name: fieldName, data: String(value) })),
      { name: 'file', filename: escapeFilename(name), type: mime, data: BlobUtil.wrap(getAbsolutePath(path)) },
    ];
    const startUpload = () =>
      BlobUtil.fetch('POST', url, { ...headers, 'Content-Type': 'multipart/form-data' }, parts).uploadProgress(createProgressListener(onProgress));
    const response = await runAbortableTask(startUpload, signal);
    return response && { status: response.info().status, body: await response.text() };
  },

  /** Saves a complete response with status 200 at `path`. The text of any other response is returned as `body`. */
  download: ({ url, path, headers, signal, onProgress }) =>
    runWithTemporaryPath(async (temporaryPath) => {
      const startDownload = () => BlobUtil.config({ path: temporaryPath }).fetch('GET', url, headers).progress(createProgressListener(onProgress));
      const response = await runAbortableTask(startDownload, signal);
      if (!response) return null;
      const { status } = response.info();
      if (status !== 200) return { status, body: await readFile(temporaryPath) };
      await moveIntoFilesDirectory(temporaryPath, path);
      return { status, body: '' };
    }),
};
