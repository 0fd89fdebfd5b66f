import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSyncStatus } from '../state/syncStatus';
import AppText from './AppText';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import ProgressBar from './ProgressBar';
import Spinner from './Spinner';

/** What a viewer shows until its file is on the phone. `file` is the result of `useLocalFile`. */
const DownloadState = ({ file: { progress, error, reload } }) => {
  const { isOnline } = useSyncStatus();

  if (error?.isNetworkError && !isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="Not on this phone yet"
        message="You’re offline. Open it once with a connection to keep it here."
      />
    );
  }
  if (error) return <ErrorState title="It couldn’t be downloaded" error={error} onRetry={reload} />;
  return (
    <EmptyState icon={Download} title={progress > 0 ? 'Downloading' : 'Opening'} message="Next time it opens offline too.">
      {progress > 0 ? (
        <>
          <ProgressBar label="Downloading" progress={progress} />
          <AppText variant="smallBold" color="textMuted" align="center">
            {Math.round(progress * 100)}%
          </AppText>
        </>
      ) : (
        <Spinner />
      )}
    </EmptyState>
  );
};

export default DownloadState;
