import Eye from 'lucide-react-native/icons/eye';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import { useToday } from '../../state/useToday';
import { getUpcomingDate } from '../../utils/effectiveNextHearing';
import CourtDateBanner from '../NextDate/CourtDateBanner';
import DateConflictPrompt from '../NextDate/DateConflictPrompt';
import EnterNextDateButton from '../NextDate/EnterNextDateButton';
import AutoSmsFailureBanner from '../Notify/AutoSmsFailureBanner';
import NotifyClientButton from '../Notify/NotifyClientButton';
import { describeDateSource, describeNextDate } from './nextDateSummary';
import UnfetchedCaseActions from './UnfetchedCaseActions';

const renderActions = (courtCase, today) => {
  if (courtCase.role === 'advocate') return <Banner icon={Eye} tone="primary" title="Read-only." message={`Shared by ${courtCase.ownerName}`} />;
  if (!courtCase.isFetched) return <UnfetchedCaseActions courtCase={courtCase} />;
  if (courtCase.nextDateSource === 'conflict' && getUpcomingDate(courtCase, today)) return <DateConflictPrompt courtCase={courtCase} />;
  return (
    <Stack horizontal gap={8}>
      {courtCase.status === 'pending' && <EnterNextDateButton courtCase={courtCase} />}
      <NotifyClientButton courtCase={courtCase} />
    </Stack>
  );
};

const NextDateCard = ({ courtCase, hadBadge }) => {
  const today = useToday();
  const { overline, headline, note } = describeNextDate(courtCase, { today, hadBadge });
  const { source, lastCheck, needsAttention } = describeDateSource(courtCase, today);
  const sourceColor = needsAttention ? 'warning' : 'textMuted';

  return (
    <Surface>
      <Stack>
        <Stack horizontal gap={12}>
          <Stack fill>
            <AppText variant="overline" color="textMuted" numberOfLines={1}>
              {overline}
            </AppText>
          </Stack>
          <AppText variant="small" color={sourceColor}>
            {source}
          </AppText>
        </Stack>
        <HeadlineRow horizontal>
          <AppText variant="heading">{headline}</AppText>
          <AppText variant="small" color={sourceColor}>
            {lastCheck}
          </AppText>
        </HeadlineRow>
        {Boolean(note) && (
          <AppText variant="small" color={hadBadge ? 'accent' : 'textMuted'}>
            {note}
          </AppText>
        )}
      </Stack>
      <CourtDateBanner courtCase={courtCase} />
      <AutoSmsFailureBanner courtCase={courtCase} />
      {renderActions(courtCase, today)}
    </Surface>
  );
};

const Surface = styled(Card)`
  gap: 8px;
  margin: 12px 12px 0;
`;

const HeadlineRow = styled(Stack)`
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 8px;
`;

export default NextDateCard;
