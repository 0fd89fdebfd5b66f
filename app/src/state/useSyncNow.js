import { useAccount } from './session';
import { useToast } from './toast';
import { useAction } from './useAction';

/** Returns the action that syncs and reports the result in a toast. */
export const useSyncNow = () => {
  const { sync } = useAccount();
  const showToast = useToast();
  return useAction(async () => {
    await sync.syncNow();
    const { isOnline, error, pendingMutationCount, failedMutationCount } = sync.getStatus();
    if (!isOnline) showToast('Offline. Peshi will sync when you’re back.', { isError: true });
    else if (error) throw error;
    else if (pendingMutationCount + failedMutationCount > 0) showToast('Some changes are not synced. See Sync in Settings.', { isError: true });
    else showToast('Your diary is synced.');
  });
};
