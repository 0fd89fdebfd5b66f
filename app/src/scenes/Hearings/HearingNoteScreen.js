import CaseLoader from '../../components/CaseLoader';
import CompactHeader from '../../components/CompactHeader';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import SkeletonRows from '../../components/SkeletonRows';
import { listNoteDrafts } from '../../database/noteDrafts';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import HearingNoteForm from './HearingNoteForm';

const HearingNoteScreen = ({ route }) => {
  const { caseId, hearingDate } = route.params;
  const { data: drafts, error, refetch } = useDatabaseQuery(listNoteDrafts, { caseId }, []);

  if (!drafts) {
    return (
      <Screen header={<CompactHeader title="Hearing note" />}>
        {error ? <ErrorState title="This note couldn’t be read" error={error} onRetry={refetch} /> : <SkeletonRows />}
      </Screen>
    );
  }
  return (
    <CaseLoader caseId={caseId}>{(courtCase) => <HearingNoteForm courtCase={courtCase} hearingDate={hearingDate} drafts={drafts} />}</CaseLoader>
  );
};

export default HearingNoteScreen;
