import axios from 'axios';
import { readBlob, writeBlob } from './blobStorage';

const sendRequest = async (options) => {
  try {
    return await axios({ ...options, responseType: 'blob', validateStatus: null });
  } catch (error) {
    if (axios.isCancel(error)) return null;
    throw error;
  }
};

const createProgressListener = (onProgress) => (event) => {
  if (event.total) onProgress?.(event.progress);
};

export const fileTransfers = {
  upload: async ({ url, path, name, mime, fields, headers, signal, onProgress }) => {
    const data = axios.toFormData({ ...fields, file: new File([await readBlob(path)], name, { type: mime }) });
    const response = await sendRequest({ method: 'POST', url, data, headers, signal, onUploadProgress: createProgressListener(onProgress) });
    return response && { status: response.status, body: await response.data.text() };
  },
  download: async ({ url, path, headers, signal, onProgress }) => {
    const response = await sendRequest({ url, headers, signal, onDownloadProgress: createProgressListener(onProgress) });
    if (!response) return null;
    const { status, data } = response;
    if (status !== 200) return { status, body: await data.text() };
    await writeBlob(path, data);
    return { status, body: '' };
  },
};
