import { ApiError } from './ApiError';

const parseErrorBody = (body) => {
  try {
    return JSON.parse(body);
  } catch {
    // A proxy answers with HTML.
    return undefined;
  }
};

/** Runs `transfer`, the device's upload or download, and rejects as the axios client does. An abort rejects as a network error. */
const runTransfer = async ({ device, token }, transfer, { url, ...options }) => {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await transfer({ ...options, url: device.config.apiUrl + url, headers }).catch((cause) => {
    throw Object.assign(new ApiError(null), { cause });
  });
  if (!response) throw new ApiError(null);
  if (response.status >= 300) throw new ApiError(response.status, parseErrorBody(response.body));
  return response.body;
};

/** Posts a file of the phone as a multipart form, and returns the response's JSON. `options` are those of `device.files.upload`. */
export const uploadFile = async (account, options) => JSON.parse(await runTransfer(account, account.device.files.upload, options));

/** Saves a response as a file of the phone. `options` are those of `device.files.download`. */
export const downloadFile = (account, options) => runTransfer(account, account.device.files.download, options);
