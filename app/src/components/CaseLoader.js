import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { getCase } from '../database/cases';
import { useDatabaseQuery } from '../state/useDatabaseQuery';
import Button from './Button';
import CompactHeader from './CompactHeader';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import Screen from './Screen';
import SkeletonRows from './SkeletonRows';

/** Renders `children(courtCase)` for a screen about one case, and that screen's loading, failed and removed states. */
const CaseLoader = ({ caseId, children }) => {
  const navigation = useNavigation();
  const { data: courtCase, isLoading, error, refetch } = useDatabaseQuery(getCase, { caseId }, ['cases']);

  if (courtCase) return children(courtCase);

  const renderState = () => {
    if (error) return <ErrorState title="This case couldn’t be read" error={error} onRetry={refetch} />;
    if (isLoading) return <SkeletonRows />;
    return (
      <EmptyState icon={Archive} title="This case is no longer here" message="It was deleted, or it is no longer shared with you.">
        <Button label="Back to my cases" variant="soft" onPress={navigation.popToTop} />
      </EmptyState>
    );
  };

  return <Screen header={<CompactHeader title="Case" />}>{renderState()}</Screen>;
};

export default CaseLoader;
