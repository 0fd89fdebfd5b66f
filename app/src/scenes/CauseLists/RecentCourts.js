import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import OfflineNotice from '../../components/OfflineNotice';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import SectionHeading from '../../components/SectionHeading';
import SkeletonRows from '../../components/SkeletonRows';
import { listRecentCourts } from '../../database/recentCourts';
import { useSyncStatus } from '../../state/syncStatus';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { joinParts } from '../../utils/text';

const RecentCourts = ({ date }) => {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const { data: selections, error, refetch } = useDatabaseQuery(listRecentCourts, {}, ['recent_courts']);

  if (error) return <ErrorState title="Your courts couldn’t be read" error={error} onRetry={refetch} />;
  if (!selections) return <SkeletonRows rowCount={3} />;

  const offlineNotice = <OfflineNotice message="A court’s cause list needs a connection." />;
  const openPicker = () => navigation.navigate('CourtPicker', { date, lastSelection: selections[0] });

  if (selections.length === 0) {
    return (
      <EmptyState
        icon={Landmark}
        title="See a court’s cause list"
        message="Every case that a court will call that day, in order and with yours marked.">
        {offlineNotice}
        <Button label="Choose a court" disabled={!isOnline} onPress={openPicker} />
      </EmptyState>
    );
  }

  return (
    <>
      <ScrollBody layout="list">
        {offlineNotice}
        <SectionHeading title="Recent courts" />
        {selections.map((selection) => (
          <ListRow
            key={selection.id}
            leading={<IconTile icon={Landmark} />}
            title={selection.court.name}
            subtitle={joinParts([`Court ${selection.court.number}`, selection.establishment.name])}
            disabled={!isOnline}
            onPress={() => navigation.navigate('CourtCauseList', { selection, date })}
          />
        ))}
      </ScrollBody>
      <ScreenFooter gutter={12}>
        <Button label="Choose another court" fill disabled={!isOnline} onPress={openPicker} />
      </ScreenFooter>
    </>
  );
};

export default RecentCourts;
