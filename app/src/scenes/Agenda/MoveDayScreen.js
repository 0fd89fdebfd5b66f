import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import SkeletonRows from '../../components/SkeletonRows';
import StackHeader from '../../components/StackHeader';
import { listCasesOnDay } from '../../database/agenda';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { formatDate } from '../../utils/dates';
import { isNextDate } from '../../utils/effectiveNextHearing';
import MoveDaySelection from './MoveDaySelection';

const MoveDayScreen = ({ route }) => {
  const { date } = route.params;
  const { data: cases, error, refetch } = useDatabaseQuery(listCasesOnDay, { date }, ['cases']);

  const renderContent = () => {
    if (error) return <ErrorState title="This day couldn’t be read" error={error} onRetry={refetch} />;
    if (!cases) return <SkeletonRows />;
    const movableCases = cases.filter((courtCase) => courtCase.role === 'owner' && isNextDate(courtCase, date));
    if (movableCases.length === 0) {
      return <EmptyState icon={CalendarCheck} title="Nothing to move" message="None of your own cases is waiting to be heard on this day." />;
    }
    return <MoveDaySelection date={date} cases={movableCases} excludedCount={cases.length - movableCases.length} />;
  };

  return (
    <Screen header={<StackHeader title="Move a day" subtitle={`Give the cases of ${formatDate(date)} one new date`} />}>{renderContent()}</Screen>
  );
};

export default MoveDayScreen;
