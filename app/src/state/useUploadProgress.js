import { useSyncExternalStore } from 'react';
import { useAccount } from './session';

/** Returns the progress from 0 to 1, or null unless `fileId` is being uploaded. */
export const useUploadProgress = (fileId) => {
  const { uploads } = useAccount();
  return useSyncExternalStore(uploads.subscribe, () => uploads.getProgress(fileId));
};
