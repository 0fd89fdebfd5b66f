import AppText from '../../components/AppText';
import ErrorBanner from '../../components/ErrorBanner';
import Sheet from '../../components/Sheet';
import { getCase } from '../../database/cases';
import { listNoteDrafts } from '../../database/noteDrafts';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import NextDateForm from './NextDateForm';

const getCaseWithDrafts = async (database, params) => ({
  courtCase: await getCase(database, params),
  drafts: await listNoteDrafts(database, params),
});

/** The overlay in which the owner enters, corrects or removes the next date of the case `caseId`. */
const NextDateSheet = ({ caseId, onClose }) => {
  const { data, isLoading, error, refetch } = useDatabaseQuery(getCaseWithDrafts, { caseId }, ['cases']);

  if (isLoading) return null;
  if (data?.courtCase?.status === 'pending') return <NextDateForm {...data} onClose={onClose} />;
  return (
    <Sheet title="Next date" onClose={onClose}>
      {error ? <ErrorBanner error={error} onRetry={refetch} /> : <AppText color="textMuted">This case was disposed of or deleted.</AppText>}
    </Sheet>
  );
};

export default NextDateSheet;
