import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAccount } from '../state/session';
import { useSyncStatus } from '../state/syncStatus';
import { formatCount } from '../utils/text';
import Banner from './Banner';

/** Says that the phone is offline or that the last sync failed. It renders nothing otherwise. */
const SyncBanner = ({ style }) => {
  const account = useAccount();
  const { isOnline, error, pendingMutationCount } = useSyncStatus();

  if (!isOnline) {
    const message =
      pendingMutationCount > 0
        ? `${formatCount(pendingMutationCount, 'change')} will sync when you’re back.`
        : 'Showing what is saved on this phone.';
    return <Banner icon={WifiOff} title="Offline." message={message} style={style} />;
  }
  if (error) {
    return (
      <Banner
        icon={CloudOff}
        title="Couldn’t sync."
        message="Dates may be out of date."
        actionLabel="Retry"
        onPress={() => account.sync.syncNow()}
        style={style}
      />
    );
  }
  return null;
};

export default SyncBanner;
