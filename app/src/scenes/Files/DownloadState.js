import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import ProgressBar from '../../components/ProgressBar';
import Spinner from '../../components/Spinner';
import { useSyncStatus } from '../../state/syncStatus';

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
