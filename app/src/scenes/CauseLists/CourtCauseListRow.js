import styled from 'styled-components/native';
import CourtLine from '../../components/CourtLine';
import PartiesLine from '../../components/PartiesLine';
import { formatCaseNumber } from '../../utils/caseText';
import CauseListCard from './CauseListCard';

const CourtCauseListRow = ({ row }) => {
  const badge = row.match && { label: row.match.label, tone: row.match.isCertain ? 'primary' : 'warning' };
  return (
    <OutlinedCard
      itemNumber={row.itemNumber}
      caseNumber={formatCaseNumber(row)}
      badge={badge}
      caseId={row.match?.caseId}
      $outline={badge?.tone ?? 'card'}>
      <PartiesLine courtCase={row} />
      <CourtLine court={row.advocates.join(', ')} detail={row.purpose} />
    </OutlinedCard>
  );
};

const OutlinedCard = styled(CauseListCard)`
  border-width: 2px;
  border-color: ${({ theme, $outline }) => theme.colors[$outline]};
`;

export default CourtCauseListRow;
