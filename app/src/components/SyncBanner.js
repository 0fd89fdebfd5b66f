import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAccount } from '../state/session';
import { useSyncStatus } from '../state/syncStatus';
import { formatCount, joinParts } from '../utils/text';
import Banner from './Banner';

/** Says that the phone is offline or that the last sync failed. It renders nothing otherwise. */
const SyncBanner = ({ style }) => {
  const account = useAccount();
  const { isOnline, error, pendingMutationCount, unsentFileCount } = useSyncStatus();
  const unsentCount = pendingMutationCount + unsentFileCount;

  if (!isOnline) {
    const message = unsentCount > 0 ? `${formatCount(unsentCount, 'change')} will sync when you’re back.` : 'Showing what is saved on this phone.';
    return <Banner icon={WifiOff} title="Offline." message={message} style={style} />;
  }
  if (error) {
    const unsentText = unsentCount > 0 && `${formatCount(unsentCount, 'change is', 'changes are')} saved on this phone.`;
    return (
      <Banner
        icon={CloudOff}
        title="Couldn’t sync."
        message={joinParts([unsentText, 'Dates may be out of date.'], ' ')}
        actionLabel="Retry"
        onPress={() => account.sync.syncNow()}
        style={style}
      />
    );
  }
  return null;
};

export default SyncBanner;
