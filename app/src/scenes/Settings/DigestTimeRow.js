import Bell from 'lucide-react-native/icons/bell';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import Touchable from '../../components/Touchable';
import { useDevice } from '../../state/device';
import { useOpenOverlay } from '../../state/overlays';
import { useUpdateUser, useUser } from '../../state/session';
import { useAction } from '../../state/useAction';
import { formatInstant, getCourtTimestamp, getToday } from '../../utils/dates';

const DigestTimeRow = () => {
  const { views } = useDevice();
  const { digestTime } = useUser();
  const openOverlay = useOpenOverlay();
  const updateUser = useAction(useUpdateUser());
  const timeLabel = formatInstant(getCourtTimestamp(getToday(), digestTime), 'h:mm a');

  const chooseTime = async () => {
    const chosenTime = await openOverlay(views.DateTimePicker, { mode: 'time', value: digestTime });
    if (chosenTime) updateUser.mutate({ digestTime: chosenTime });
  };

  const timeButton = (
    <Target aria-label={`Daily digest time, ${timeLabel}`} onPress={chooseTime}>
      <Pill>
        <AppText variant="smallBold" color="primary">
          {timeLabel}
        </AppText>
      </Pill>
    </Target>
  );

  return <ListRow icon={Bell} title="Daily digest" subtitle="Today’s and tomorrow’s cases" trailing={timeButton} />;
};

const Target = styled(Touchable)`
  min-height: 44px;
  justify-content: center;
`;

const Pill = styled.View`
  padding: 8px 12px;
  border-radius: 999px;
  background-color: ${({ theme }) => theme.colors.primarySoft};
`;

export default DigestTimeRow;
