import AppText from '../../components/AppText';
import CourtLine from '../../components/CourtLine';
import PartiesLine from '../../components/PartiesLine';
import { formatCaseNumber } from '../../utils/caseText';
import { formatStage } from '../../utils/courtText';
import { formatShortDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import CauseListCard from './CauseListCard';

const CONFLICT_BADGE = { label: 'Two dates', tone: 'accent' };

const PersonalCauseListRow = ({ entry }) => {
  const footnotes = [
    joinParts([entry.officeFileNumber && `File ${entry.officeFileNumber}`, entry.previousDate && `Previous ${formatShortDate(entry.previousDate)}`]),
    entry.role === 'advocate' && `Shared by ${entry.ownerName}`,
  ];

  return (
    <CauseListCard
      itemNumber={entry.itemNumber}
      caseNumber={formatCaseNumber(entry)}
      badge={entry.isDateUnconfirmed && CONFLICT_BADGE}
      caseId={entry.id}>
      <PartiesLine courtCase={entry} />
      <CourtLine court={entry.court || entry.establishment} detail={formatStage(entry.listedFor)} />
      {footnotes.filter(Boolean).map((footnote) => (
        <AppText key={footnote} variant="small" color="textMuted">
          {footnote}
        </AppText>
      ))}
    </CauseListCard>
  );
};

export default PersonalCauseListRow;
