import Globe from 'lucide-react-native/icons/globe';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import CasePreviewCard from '../../components/CasePreviewCard';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';

const CnrLookupResult = ({ lookup, onOpenPortal }) => {
  switch (lookup.status) {
    case 'loading':
      return <ListRow leading={<Spinner />} title="Fetching from eCourts" subtitle="On a weak signal, save now and the record will follow." />;
    case 'found':
      return <CasePreviewCard record={lookup.record} />;
    case 'offline':
      return <Banner icon={WifiOff} title="Offline." message="Save the CNR now, and its record is fetched when you’re back." />;
    case 'needsPortal':
    case 'failed':
      return (
        <>
          <ErrorBanner error={lookup.error} onRetry={lookup.retry} />
          <ListRow
            icon={Globe}
            title="Check on eCourts"
            subtitle="Type one CAPTCHA on its website, and Peshi reads the case."
            onPress={onOpenPortal}
          />
          <AppText color="textMuted">You can save the CNR now. It stays in your list as pending fetch until the record arrives.</AppText>
        </>
      );
    default:
      return null;
  }
};

export default CnrLookupResult;
