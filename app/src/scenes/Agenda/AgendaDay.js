import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import NotSyncedYet from '../../components/NotSyncedYet';
import SkeletonRows from '../../components/SkeletonRows';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { listCasesOnDay } from '../../database/agenda';
import { useSyncStatus } from '../../state/syncStatus';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { formatDate } from '../../utils/dates';
import AgendaRow from './AgendaRow';
import { groupByEstablishment } from './establishmentSections';

const TODAY_BUTTON_CLEARANCE = 60;

// A query keeps its previous result while it runs again, so the result names its own date.
const getAgendaDay = async (database, { date }) => ({ date, cases: await listCasesOnDay(database, { date }) });

const AgendaDay = ({ date }) => {
  const refreshControl = usePullToRefresh();
  const { hasCompletedFirstPull } = useSyncStatus();
  const { data: day, error, refetch } = useDatabaseQuery(getAgendaDay, { date }, ['cases']);

  if (error) return <ErrorState title="Your diary couldn’t be read" error={error} onRetry={refetch} />;
  if (!day) return <SkeletonRows />;
  if (day.cases.length > 0) {
    return (
      <CardList
        testID="agenda-list"
        items={groupByEstablishment(day.cases)}
        renderRow={(courtCase) => <AgendaRow courtCase={courtCase} date={day.date} />}
        scrollResetKey={day.date}
        bottomPadding={TODAY_BUTTON_CLEARANCE}
        refreshControl={refreshControl}
      />
    );
  }
  if (!hasCompletedFirstPull) return <NotSyncedYet />;
  return (
    <EmptyState
      icon={CalendarCheck}
      title="No cases listed"
      message={`Nothing in your diary for ${formatDate(day.date)}.`}
      refreshControl={refreshControl}
    />
  );
};

export default AgendaDay;
