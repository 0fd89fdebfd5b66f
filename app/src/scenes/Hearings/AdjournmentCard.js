import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import AppText from '../../components/AppText';
import LinkButton from '../../components/LinkButton';
import Stack from '../../components/Stack';
import { useAdjournmentRemoval } from '../../components/useAdjournmentRemoval';
import { formatStage } from '../../utils/courtText';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import TimelineCard from './TimelineCard';

const STATUS_LABELS = { confirmed: 'eCourts agrees', replaced: 'eCourts date used instead' };

/** A next date that the advocate entered. */
const AdjournmentCard = ({ courtCase, adjournment }) => {
  const removal = useAdjournmentRemoval(courtCase, adjournment);
  const { kind, nextDate, purpose, status } = adjournment;
  const isOwner = courtCase.role === 'owner';

  return (
    <TimelineCard
      icon={status === 'confirmed' ? CalendarCheck : CalendarClock}
      tone={status === 'replaced' ? 'neutral' : 'primary'}
      title={`${kind === 'heard' ? 'Adjourned' : 'Date set'} to ${formatDate(nextDate)}`}>
      <Stack horizontal gap={12}>
        <Stack fill>
          <AppText variant="small" color="textMuted">
            {joinParts([formatStage(purpose), `Entered by ${isOwner ? 'you' : courtCase.ownerName}`, STATUS_LABELS[status]])}
          </AppText>
        </Stack>
        {isOwner && status === 'active' && <LinkButton label="Remove" aria-label="Remove my date" color="accent" onPress={removal.mutate} />}
      </Stack>
    </TimelineCard>
  );
};

export default AdjournmentCard;
