import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Share2 from 'lucide-react-native/icons/share-2';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ScreenFooter from '../../components/ScreenFooter';
import { useSharePdf } from '../../components/useSharePdf';
import { buildCourtCauseListPdf } from '../../services/documents/courtCauseListPdf';
import { buildListSection } from '../../utils/listSections';
import { formatCount } from '../../utils/text';
import CourtCauseListRow from './CourtCauseListRow';

const renderRow = (row) => <CourtCauseListRow row={row} />;

// A list can run to hundreds of items, so the user's own are repeated above it.
const buildItems = (rows) => {
  const ownRows = rows.filter((row) => row.match).map((row) => ({ ...row, id: `own-${row.id}` }));
  if (ownRows.length === 0) return [{ heading: formatCount(rows.length, 'case'), detail: 'None of your saved cases' }, ...rows];
  return [...buildListSection('Your cases', ownRows, 'case'), ...buildListSection('Full list', rows, 'case')];
};

const CourtCauseList = ({ causeList, onCheckAgain }) => {
  const sharePdf = useSharePdf((advocateName) => buildCourtCauseListPdf(causeList, advocateName));

  if (causeList.rows.length === 0) {
    return (
      <EmptyState
        icon={ListOrdered}
        title="No cases listed, or the list is not published yet"
        message="Courts often publish a list on the evening before.">
        {onCheckAgain && <Button label="Check again" variant="soft" onPress={onCheckAgain} />}
      </EmptyState>
    );
  }
  return (
    <>
      <CardList items={buildItems(causeList.rows)} renderRow={renderRow} />
      <ScreenFooter gutter={12}>
        <Button label="Share PDF" icon={Share2} fill isBusy={sharePdf.isPending} onPress={sharePdf.mutate} />
      </ScreenFooter>
    </>
  );
};

export default CourtCauseList;
