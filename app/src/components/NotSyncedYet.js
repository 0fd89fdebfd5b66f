import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useSyncStatus } from '../state/syncStatus';
import EmptyState from './EmptyState';
import SkeletonRows from './SkeletonRows';
import { usePullToRefresh } from './usePullToRefresh';

/** Replaces an empty list until the first pull completes, so that it does not read as an empty diary. The children are its actions. */
const NotSyncedYet = ({ children }) => {
  const refreshControl = usePullToRefresh();
  const { isOnline, error } = useSyncStatus();

  if (isOnline && !error) return <SkeletonRows />;
  return (
    <EmptyState
      icon={CloudDownload}
      tone="warning"
      title="Not synced yet"
      message="Your cases appear here after this phone’s first sync."
      refreshControl={refreshControl}>
      {children}
    </EmptyState>
  );
};

export default NotSyncedYet;
