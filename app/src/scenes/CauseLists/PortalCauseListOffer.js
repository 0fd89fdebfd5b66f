import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import OfflineNotice from '../../components/OfflineNotice';
import { useSyncStatus } from '../../state/syncStatus';

/** The way to a court's list on a server without a court source. */
const PortalCauseListOffer = () => {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  return (
    <EmptyState
      icon={Landmark}
      title="See a court’s cause list"
      message="Choose the court and date on eCourts. Peshi marks your cases and makes the PDF.">
      <OfflineNotice message="A court’s cause list needs a connection." />
      <Button label="Open on eCourts" icon={Globe} disabled={!isOnline} onPress={() => navigation.navigate('PortalCauseList')} />
    </EmptyState>
  );
};

export default PortalCauseListOffer;
