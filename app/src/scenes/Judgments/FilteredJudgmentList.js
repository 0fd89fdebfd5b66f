import Gavel from 'lucide-react-native/icons/gavel';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import NotSyncedYet from '../../components/NotSyncedYet';
import SkeletonRows from '../../components/SkeletonRows';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { JUDGMENT_TABLES, listJudgments } from '../../database/records';
import { useSyncStatus } from '../../state/syncStatus';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { usePagedLimit } from '../../state/usePagedLimit';
import { formatDate } from '../../utils/dates';
import JudgmentRow from './JudgmentRow';

const EMPTY_STATES = {
  all: { title: 'No judgments yet', message: 'Orders and judgments in all your cases appear here once the court lists them.' },
  interim: { title: 'No interim orders', message: 'An order passed while a case is pending appears here.' },
  final: { title: 'No final judgments', message: 'A judgment appears here once the court decides the case and lists it.' },
};

const renderRow = (judgment) => <JudgmentRow judgment={judgment} />;

const insertMonthHeadings = (judgments) => {
  const months = judgments.map(({ date }) => formatDate(date, 'MMMM YYYY'));
  return judgments.flatMap((judgment, index) => (months[index] === months[index - 1] ? [judgment] : [{ heading: months[index] }, judgment]));
};

const FilteredJudgmentList = ({ filter }) => {
  const refreshControl = usePullToRefresh();
  const { hasCompletedFirstPull } = useSyncStatus();
  const { limit, loadMore } = usePagedLimit(filter);
  const { data: judgments, error, refetch } = useDatabaseQuery(listJudgments, { kind: filter === 'all' ? null : filter, limit }, JUDGMENT_TABLES);

  if (error) return <ErrorState title="Your judgments couldn’t be read" error={error} onRetry={refetch} />;
  if (!judgments) return <SkeletonRows />;
  if (judgments.length === 0 && !hasCompletedFirstPull) return <NotSyncedYet />;
  if (judgments.length === 0) return <EmptyState icon={Gavel} {...EMPTY_STATES[filter]} refreshControl={refreshControl} />;
  return (
    <CardList
      testID="judgment-list"
      items={insertMonthHeadings(judgments)}
      renderRow={renderRow}
      scrollResetKey={filter}
      topPadding={8}
      refreshControl={refreshControl}
      onEndReached={() => loadMore(judgments.length)}
    />
  );
};

export default FilteredJudgmentList;
