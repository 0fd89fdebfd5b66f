import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import Spinner from '../../components/Spinner';
import Stack from '../../components/Stack';
import { REQUEST_INTERVAL_MS } from '../../services/portal/portalPage';
import { formatCount } from '../../utils/text';

const STEP_TITLES = { record: 'Reading the page', latestBusiness: 'Getting the latest business', order: 'Getting the order' };
const MINUTE_MS = 60000;

const formatRemainingTime = (hearingCount) => {
  const remainingMs = hearingCount * REQUEST_INTERVAL_MS;
  return remainingMs < MINUTE_MS ? 'Under a minute left' : `About ${Math.ceil(remainingMs / MINUTE_MS)} min left`;
};

const PortalProgress = ({ progress: { step, savedCount, totalCount } }) => {
  const navigation = useNavigation();

  if (step !== 'allBusiness') {
    return (
      <EmptyState icon={CloudDownload} title={STEP_TITLES[step]} message="This takes a few seconds.">
        <Spinner />
      </EmptyState>
    );
  }

  return (
    <EmptyState icon={CloudDownload} title="Getting all business" message="Keep this screen open. Each hearing is saved as it arrives, newest first.">
      <Card>
        <Stack gap={8}>
          <Stack horizontal gap={12}>
            <Stack fill>
              <AppText variant="bodyBold">{`${savedCount} of ${formatCount(totalCount, 'hearing')}`}</AppText>
            </Stack>
            <AppText variant="small" color="textMuted">
              {formatRemainingTime(totalCount - savedCount)}
            </AppText>
          </Stack>
          <ProgressBar label="Business fetched" progress={savedCount / totalCount} />
        </Stack>
      </Card>
      <Button label="Cancel" variant="soft" onPress={navigation.goBack} />
    </EmptyState>
  );
};

export default PortalProgress;
