import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { memo } from 'react';
import styled from 'styled-components/native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import CourtLine from '../../components/CourtLine';
import DateBlock from '../../components/DateBlock';
import DatedCard from '../../components/DatedCard';
import HighlightedText from '../../components/HighlightedText';
import PartiesLine from '../../components/PartiesLine';
import Stack from '../../components/Stack';
import { useToday } from '../../state/useToday';
import { getCaseBadge } from '../../utils/caseBadge';
import { formatCaseNumber, hasNamedParty } from '../../utils/caseText';
import { formatStage } from '../../utils/courtText';
import { addDays, formatShortDate } from '../../utils/dates';
import { getUpcomingDate } from '../../utils/effectiveNextHearing';
import { joinParts } from '../../utils/text';

// Further ahead than this, a day and a month alone could be read as this year's.
const UNAMBIGUOUS_DAY_COUNT = 300;

const renderLeading = (courtCase, upcomingDate, today) => {
  if (upcomingDate) return <DateBlock date={upcomingDate} showYear={upcomingDate > addDays(today, UNAMBIGUOUS_DAY_COUNT)} />;
  if (courtCase.status === 'disposed') return <AppIcon icon={Archive} color="textMuted" size={22} />;
  return <AppIcon icon={courtCase.isFetched ? Clock : CloudDownload} color="warning" size={22} />;
};

const formatProgress = (courtCase, upcomingDate) => {
  if (courtCase.status === 'disposed') return courtCase.decisionDate && `Decided ${formatShortDate(courtCase.decisionDate)}`;
  if (upcomingDate) return formatStage(courtCase.nextPurpose);
  if (!courtCase.isFetched) return courtCase.syncError === 'not_found' ? 'Open to correct or remove it' : 'Only its CNR is known so far';
  const lastDate = courtCase.effectiveNextHearing ?? courtCase.lastHearingDate;
  return lastDate ? `Last ${formatShortDate(lastDate)}` : 'Date awaited';
};

const CaseRow = ({ courtCase, query }) => {
  const navigation = useNavigation();
  const today = useToday();
  const upcomingDate = getUpcomingDate(courtCase, today);
  const badge = getCaseBadge(courtCase, today);
  const footnote = joinParts([hasNamedParty(courtCase) && courtCase.label, courtCase.role === 'advocate' && `Shared by ${courtCase.ownerName}`]);

  return (
    <DatedCard leading={renderLeading(courtCase, upcomingDate, today)} onPress={() => navigation.navigate('CaseDetail', { caseId: courtCase.id })}>
      <Stack horizontal gap={8}>
        <CaseNumber variant="smallBold" color={courtCase.status === 'disposed' ? 'textMuted' : 'primary'} numberOfLines={1} ellipsizeMode="middle">
          {formatCaseNumber(courtCase)}
        </CaseNumber>
        {badge && <Badge {...badge} />}
      </Stack>
      <PartiesLine courtCase={courtCase} query={query} />
      <CourtLine court={courtCase.court || courtCase.establishment} detail={formatProgress(courtCase, upcomingDate)} query={query} />
      {Boolean(footnote) && <HighlightedText variant="small" color="textMuted" numberOfLines={1} text={footnote} query={query} />}
    </DatedCard>
  );
};

const CaseNumber = styled(AppText)`
  flex-grow: 1;
  flex-shrink: 1;
`;

export default memo(CaseRow);
