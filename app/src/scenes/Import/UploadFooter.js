import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import OfflineNotice from '../../components/OfflineNotice';
import ProgressBar from '../../components/ProgressBar';
import ScreenFooter from '../../components/ScreenFooter';
import Stack from '../../components/Stack';
import { useSyncStatus } from '../../state/syncStatus';

/** The button that starts `upload`, a result of `useUpload`. Its state shows here, where a long list cannot scroll it away. */
const UploadFooter = ({ upload, gutter, ...buttonProps }) => {
  const { isOnline } = useSyncStatus();
  return (
    <ScreenFooter gutter={gutter}>
      <Stack fill gap={8}>
        <OfflineNotice message="Importing needs a connection." />
        {isOnline && <ErrorBanner error={upload.error} />}
        {upload.isPending && <ProgressBar label="Sending your cases" progress={upload.progress} />}
        <Button disabled={!isOnline} isBusy={upload.isPending} {...buttonProps} />
      </Stack>
    </ScreenFooter>
  );
};

export default UploadFooter;
