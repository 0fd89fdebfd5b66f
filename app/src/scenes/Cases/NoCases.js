import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import Button from '../../components/Button';
import DiaryPicture from '../../components/DiaryPicture';
import EmptyState from '../../components/EmptyState';
import NotSyncedYet from '../../components/NotSyncedYet';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useUser } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';

const NoCases = ({ role }) => {
  const navigation = useNavigation();
  const user = useUser();
  const refreshControl = usePullToRefresh();
  const { hasCompletedFirstPull } = useSyncStatus();

  const ownerActions = (
    <>
      <Button label="Add case by CNR" icon={Plus} onPress={() => navigation.navigate('AddCase')} />
      {hasCompletedFirstPull && (
        <Button label="Import from the eCourts app" icon={Download} variant="soft" onPress={() => navigation.navigate('Import')} />
      )}
      <Button label="Add a case without a CNR" variant="text" onPress={() => navigation.navigate('AddManualCase')} />
    </>
  );

  if (!hasCompletedFirstPull) return <NotSyncedYet>{role === 'owner' && ownerActions}</NotSyncedYet>;
  if (role === 'advocate') {
    return (
      <EmptyState
        icon={Users}
        title="Nothing shared with you"
        message={`Ask a fellow advocate to share a case with ${user.email}, and it will appear here.`}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <EmptyState
      picture={<DiaryPicture />}
      title="Start your diary"
      message="Add a case by its CNR and its hearings, orders and next date come with it."
      refreshControl={refreshControl}>
      {ownerActions}
    </EmptyState>
  );
};

export default NoCases;
