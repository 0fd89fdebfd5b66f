import Gavel from 'lucide-react-native/icons/gavel';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import SkeletonRows from '../../components/SkeletonRows';
import Stack from '../../components/Stack';
import { JUDGMENT_TABLES, listJudgments } from '../../database/records';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import JudgmentCard from './JudgmentCard';
import { formatJudgmentTitle, JUDGMENT_KINDS } from './judgmentKinds';

const renderRow = (judgment) => (
  <JudgmentCard judgment={judgment} showYear>
    <Stack gap={4}>
      <AppText variant="bodyBold" numberOfLines={2}>
        {formatJudgmentTitle(judgment)}
      </AppText>
      <Stack horizontal gap={8}>
        <Badge {...JUDGMENT_KINDS[judgment.kind].badge} />
        {judgment.isOnPhone && (
          <AppText variant="small" color="textMuted">
            On this phone
          </AppText>
        )}
      </Stack>
    </Stack>
  </JudgmentCard>
);

const JudgmentsTab = ({ courtCase }) => {
  const { data: judgments, error, refetch } = useDatabaseQuery(listJudgments, { caseId: courtCase.id }, JUDGMENT_TABLES);

  if (error) return <ErrorState title="The judgments couldn’t be read" error={error} onRetry={refetch} />;
  if (!judgments) return <SkeletonRows />;
  if (judgments.length === 0) {
    const message = courtCase.cnr
      ? 'Interim orders and the final judgment appear here once the court lists them.'
      : 'Judgments come from eCourts, so link this case to its CNR. Keep your own copies under Files.';
    return <EmptyState icon={Gavel} title="No judgments yet" message={message} />;
  }
  return <CardList items={judgments} renderRow={renderRow} topPadding={12} />;
};

export default JudgmentsTab;
