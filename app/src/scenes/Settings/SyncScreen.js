import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import styled from 'styled-components/native';
import Banner from '../../components/Banner';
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
import { listMutations } from '../../database/outbox';
import { useSyncStatus } from '../../state/syncStatus';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { useSyncNow } from '../../state/useSyncNow';
import { formatInstant } from '../../utils/dates';
import { buildListSection } from '../../utils/listSections';
import { formatCount } from '../../utils/text';
import MutationCard from './MutationCard';

const renderRow = (mutation) => <MutationCard mutation={mutation} />;

const SyncScreen = () => {
  const { isOnline, lastSyncedAt, unsentFileCount } = useSyncStatus();
  const syncNow = useSyncNow();
  const { data: mutations, error, refetch } = useDatabaseQuery(listMutations, {}, ['outbox']);

  const renderContent = () => {
    if (error) return <ErrorState title="Your changes couldn’t be read" error={error} onRetry={refetch} />;
    if (!mutations) return <SkeletonRows rowCount={3} />;
    if (mutations.length === 0) {
      return (
        <EmptyState
          icon={CloudCheck}
          title="No changes waiting"
          message="Dates, notes and clients that you enter offline wait here until there is a signal."
        />
      );
    }
    const failedMutations = mutations.filter((mutation) => mutation.error);
    const pendingMutations = mutations.filter((mutation) => !mutation.error);
    const items = [
      ...buildListSection('Couldn’t be synced', failedMutations, 'change'),
      ...buildListSection('Waiting to sync', pendingMutations, 'change'),
    ];
    return <CardList items={items} renderRow={renderRow} />;
  };

  return (
    <Screen header={<StackHeader title="Sync" subtitle={lastSyncedAt ? `Last synced ${formatInstant(lastSyncedAt)}` : 'Not synced yet'} />}>
      <Notices gap={8}>
        <SyncBanner />
        {unsentFileCount > 0 && (
          <Banner icon={Paperclip} title={`${formatCount(unsentFileCount, 'file')} not uploaded yet.`} message="See Files on the case." />
        )}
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
