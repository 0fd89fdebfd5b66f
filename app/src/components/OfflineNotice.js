import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSyncStatus } from '../state/syncStatus';
import Banner from './Banner';

/** Gives the reason, in `message`, why an online-only action is disabled. It renders nothing while online. */
const OfflineNotice = ({ message }) => {
  const { isOnline } = useSyncStatus();
  return isOnline ? null : <Banner icon={WifiOff} title="Offline." message={message} />;
};

export default OfflineNotice;
