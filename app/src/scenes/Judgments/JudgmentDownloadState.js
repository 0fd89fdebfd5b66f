import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Button from '../../components/Button';
import DownloadState from '../../components/DownloadState';
import EmptyState from '../../components/EmptyState';
import OrderNotUploaded from '../../components/OrderNotUploaded';

const SOURCE_ERROR_CODES = ['source_not_configured', 'source_unavailable', 'too_many_fetches'];

const JudgmentDownloadState = ({ file, caseId, judgmentId }) => {
  const navigation = useNavigation();
  const errorCode = file.error?.code;

  if (errorCode === 'order_not_uploaded') return <OrderNotUploaded onRetry={file.reload} />;
  if (SOURCE_ERROR_CODES.includes(errorCode)) {
    return (
      <EmptyState
        icon={Globe}
        tone="warning"
        title="Peshi couldn’t get this order"
        message="You can get it from the eCourts website by typing its CAPTCHA.">
        <Button label="Get it on eCourts" onPress={() => navigation.replace('PortalJudgment', { caseId, judgmentId })} />
        <Button label="Retry" variant="text" onPress={file.reload} />
      </EmptyState>
    );
  }
  return <DownloadState file={file} />;
};

export default JudgmentDownloadState;
