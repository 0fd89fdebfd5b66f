import styled from 'styled-components/native';
import { useToday } from '../state/useToday';
import { formatCaseNumber, formatCourt, formatParties } from '../utils/caseText';
import { formatDate, formatShortDate } from '../utils/dates';
import { formatCount, joinParts } from '../utils/text';
import AppText from './AppText';
import Badge from './Badge';
import Card from './Card';
import DetailRow from './DetailRow';
import Divider from './Divider';
import Stack from './Stack';

const CasePreviewCard = ({ record }) => {
  const today = useToday();
  const isPending = record.status === 'pending';
  const hasUpcomingDate = record.nextHearing && record.nextHearing >= today;

  return (
    <Surface>
      <Stack horizontal gap={8}>
        <Stack fill>
          <AppText variant="bodyBold" color="primary">
            {formatCaseNumber(record)}
          </AppText>
        </Stack>
        <Badge label={isPending ? 'Pending' : 'Disposed'} tone={isPending ? 'primary' : 'neutral'} />
      </Stack>
      <AppText variant="heading">{formatParties(record)}</AppText>
      <AppText variant="small" color="textMuted">
        {joinParts([formatCourt(record), record.state], ', ')}
      </AppText>
      <Divider />
      <Stack>
        {isPending && <DetailRow label="Next date" value={hasUpcomingDate ? formatDate(record.nextHearing) : 'Date awaited'} />}
        {isPending && <DetailRow label="Stage" value={record.stage} />}
        <DetailRow label="Decided" value={record.decisionDate && formatShortDate(record.decisionDate)} />
        <DetailRow label="Disposal" value={record.disposal} />
        <DetailRow label="Filed" value={record.filingDate && formatShortDate(record.filingDate)} />
        <DetailRow label="Advocates" value={record.advocates.join(', ')} />
        <DetailRow label="On record" value={`${formatCount(record.hearings.length, 'hearing')}, ${formatCount(record.orders.length, 'order')}`} />
      </Stack>
    </Surface>
  );
};

const Surface = styled(Card)`
  gap: 8px;
  padding: 16px 18px 12px;
`;

export default CasePreviewCard;
