import Archive from 'lucide-react-native/icons/archive';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { ADD_BUTTON_CLEARANCE } from '../../components/AddButton';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import SkeletonRows from '../../components/SkeletonRows';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { listCases } from '../../database/caseList';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { usePagedLimit } from '../../state/usePagedLimit';
import { useToday } from '../../state/useToday';
import AwaitedCaseRow from '../Agenda/AwaitedCaseRow';
import CaseRow from './CaseRow';
import { insertSectionHeadings } from './caseSections';
import DateCheckButton from './DateCheckButton';

const EMPTY_STATES = {
  pending: { icon: BriefcaseBusiness, title: 'No pending cases', message: 'Every case here has been disposed of.' },
  awaited: { icon: CalendarCheck, title: 'Every case has a date', message: 'A case appears here when its date passes without a new one.' },
  disposed: { icon: Archive, title: 'No disposed cases', message: 'A case moves here once the court decides it.' },
};

const renderRow = (courtCase) => <CaseRow courtCase={courtCase} />;

const renderAwaitedRow = (courtCase) => <AwaitedCaseRow courtCase={courtCase} />;

const FilteredCaseList = ({ role, filter, counts }) => {
  const today = useToday();
  const refreshControl = usePullToRefresh();
  const { limit, loadMore } = usePagedLimit(filter);
  const { data: cases, error, refetch } = useDatabaseQuery(listCases, { role, filter, today, limit }, ['cases']);
  const isOwnAwaitedList = role === 'owner' && filter === 'awaited';

  if (error) return <ErrorState title="Your cases couldn’t be read" error={error} onRetry={refetch} />;
  if (counts[filter] === 0) return <EmptyState {...EMPTY_STATES[filter]} refreshControl={refreshControl} />;
  if (!cases) return <SkeletonRows />;
  return (
    <CardList
      testID="case-list"
      items={insertSectionHeadings(cases, counts, today)}
      renderRow={isOwnAwaitedList ? renderAwaitedRow : renderRow}
      ListHeaderComponent={isOwnAwaitedList ? <DateCheckButton /> : null}
      scrollResetKey={`${role} ${filter}`}
      bottomPadding={ADD_BUTTON_CLEARANCE}
      refreshControl={refreshControl}
      onEndReached={() => loadMore(cases.length)}
    />
  );
};

export default FilteredCaseList;
