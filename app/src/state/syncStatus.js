import { useSyncExternalStore } from 'react';
import { useAccount } from './session';

/** Returns `{isOnline, isSyncing, hasCompletedFirstPull, lastSyncedAt, error, pendingMutationCount, failedMutationCount, unsentFileCount}`. */
export const useSyncStatus = () => {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
};
