import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled from 'styled-components/native';
import Banner from '../../components/Banner';
import { getErrorMessage } from '../../services/errorMessages';
import { formatCount } from '../../utils/text';

const describeKeptData = (progress) =>
  progress?.savedCount > 0
    ? `Business is saved for ${progress.savedCount} of ${formatCount(progress.totalCount, 'hearing')}.`
    : 'What you saved is kept.';

/** The line above the page, which stays readable after an `error`. */
const PortalNotice = ({ instruction, error, progress, onRetry }) => {
  if (!error) return instruction && <Notice icon={Keyboard} tone="primary" message={instruction} />;
  if (error.code === 'cause_list_empty') return <Notice icon={Info} message={error.detail} />;
  return (
    <Notice
      icon={TriangleAlert}
      tone="accent"
      title={getErrorMessage(error)}
      message={describeKeptData(progress)}
      actionLabel="Retry"
      onPress={onRetry}
    />
  );
};

const Notice = styled(Banner)`
  margin: 12px;
`;

export default PortalNotice;
