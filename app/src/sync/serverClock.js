import { getSyncValue, setSyncValue } from '../database/syncState';

// A Date header is truncated to the second, and the server caches it for up to another second.
const DATE_HEADER_PRECISION_MS = 2000;

/** Tracks the phone's offset from the Date header of `api`'s responses, so that a wrong clock does not decide which edit is the later one. */
export const createServerClock = async ({ database, api }) => {
  let offsetMs = (await getSyncValue(database, 'clockOffsetMs')) ?? 0;

  // A response only bounds the offset. Changing it no more than the bounds require keeps a slow response from skewing a correct clock.
  const updateOffset = (response) => {
    const serverTime = Date.parse(response.headers.date);
    if (!Number.isNaN(serverTime)) {
      const minOffsetMs = serverTime - Date.now();
      const maxOffsetMs = serverTime + DATE_HEADER_PRECISION_MS - response.config.sentAt;
      offsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
    }
    return response;
  };

  api.interceptors.request.use((config) => ({ ...config, sentAt: Date.now() }));
  api.interceptors.response.use(updateOffset);

  return {
    getTime: () => Date.now() + offsetMs,
    saveOffset: () => setSyncValue(database, 'clockOffsetMs', offsetMs),
  };
};
