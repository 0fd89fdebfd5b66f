import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { getErrorMessage } from '../services/errorMessages';
import Banner from './Banner';
import { useAnnouncement } from './useAnnouncement';

/** Shows why an action failed, beside its form. It renders nothing without an `error`. */
const ErrorBanner = ({ error, onRetry }) => {
  const message = error && getErrorMessage(error);
  useAnnouncement(message);
  if (!error) return null;
  return <Banner icon={TriangleAlert} tone="accent" message={message} actionLabel="Retry" onPress={onRetry && (() => onRetry())} />;
};

export default ErrorBanner;
