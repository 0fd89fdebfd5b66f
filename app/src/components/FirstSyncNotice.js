import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useSyncStatus } from '../state/syncStatus';
import Banner from './Banner';

/** Warns that a document built now may lack cases. It renders nothing once the first pull is complete. */
const FirstSyncNotice = () => {
  const { hasCompletedFirstPull } = useSyncStatus();
  return hasCompletedFirstPull ? null : <Banner icon={CloudDownload} title="Not synced yet." message="Some of your cases may be missing here." />;
};

export default FirstSyncNotice;
