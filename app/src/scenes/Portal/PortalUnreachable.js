import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useSyncStatus } from '../../state/syncStatus';

const OFFLINE_STATE = { icon: WifiOff, tone: 'warning', title: 'You’re offline', message: 'The eCourts website needs a connection.' };
const FAILED_STATE = {
  icon: TriangleAlert,
  tone: 'accent',
  title: 'eCourts isn’t opening',
  message: 'Its website may be busy, or your signal weak. What you saved is kept.',
};

const PortalUnreachable = ({ onRetry }) => {
  const { isOnline } = useSyncStatus();
  return (
    <EmptyState {...(isOnline ? FAILED_STATE : OFFLINE_STATE)}>
      <Button label="Retry" variant="soft" onPress={onRetry} />
    </EmptyState>
  );
};

export default PortalUnreachable;
