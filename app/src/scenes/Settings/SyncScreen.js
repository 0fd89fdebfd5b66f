import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import SkeletonRows from '../../components/SkeletonRows';
import Stack from '../../components/Stack';
import StackHeader from '../../components/StackHeader';
import SyncBanner from '../../components/SyncBanner';
import { ATTACHMENT_TABLES } from '../../database/attachments';
import { listUnsentFiles } from '../../database/localFiles';
import { listMutations } from '../../database/outbox';
import { useSyncStatus } from '../../state/syncStatus';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { useSyncNow } from '../../state/useSyncNow';
import { formatInstant } from '../../utils/dates';
import { buildListSection } from '../../utils/listSections';
import MutationCard from './MutationCard';
import UnsentFileRow from './UnsentFileRow';

const listUnsentChanges = async (database) => ({ mutations: await listMutations(database), files: await listUnsentFiles(database) });

// Only a mutation has a `type`.
const renderRow = (item) => (item.type ? <MutationCard mutation={item} /> : <UnsentFileRow file={item} />);

const SyncScreen = () => {
  const { isOnline, lastSyncedAt } = useSyncStatus();
  const syncNow = useSyncNow();
  const { data, error, refetch } = useDatabaseQuery(listUnsentChanges, {}, ['outbox', ...ATTACHMENT_TABLES]);

  const renderContent = () => {
    if (error) return <ErrorState title="Your changes couldn’t be read" error={error} onRetry={refetch} />;
    if (!data) return <SkeletonRows rowCount={3} />;
    const { mutations, files } = data;
    if (mutations.length + files.length === 0) {
      return (
        <EmptyState
          icon={CloudCheck}
          title="No changes waiting"
          message="Dates, notes, clients and files that you add offline wait here until there is a signal."
        />
      );
    }
    const failedMutations = mutations.filter((mutation) => mutation.error);
    const pendingMutations = mutations.filter((mutation) => !mutation.error);
    const items = [
      ...buildListSection('Couldn’t be synced', failedMutations, 'change'),
      ...buildListSection('Waiting to sync', pendingMutations, 'change'),
      ...buildListSection('Files', files, 'file'),
    ];
    return <CardList items={items} renderRow={renderRow} />;
  };

  return (
    <Screen header={<StackHeader title="Sync" subtitle={lastSyncedAt ? `Last synced ${formatInstant(lastSyncedAt)}` : 'Not synced yet'} />}>
      <Notices>
        <SyncBanner />
      </Notices>
      <Stack fill>{renderContent()}</Stack>
      <ScreenFooter>
        <Button fill label="Sync now" icon={RefreshCw} disabled={!isOnline} isBusy={syncNow.isPending} onPress={syncNow.mutate} />
      </ScreenFooter>
    </Screen>
  );
};

const Notices = styled(Stack)`
  padding: 12px 12px 0;
`;

export default SyncScreen;
