import styled from 'styled-components/native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Stack from '../../components/Stack';
import Touchable from '../../components/Touchable';
import { TONES } from '../../theme';

/** Something that the advocate added to a timeline entry: an icon, an optional bold `title`, and the children. With `onPress` it is a button. */
const TimelineCard = ({ icon, tone, title, children, ...touchableProps }) => (
  <Surface as={touchableProps.onPress ? Touchable : undefined} $background={TONES[tone].background} {...touchableProps}>
    <AppIcon icon={icon} color={TONES[tone].foreground} size={18} />
    <Stack fill gap={2}>
      {Boolean(title) && (
        <AppText variant="smallBold" color={TONES[tone].foreground}>
          {title}
        </AppText>
      )}
      {children}
    </Stack>
  </Surface>
);

const Surface = styled.View`
  flex-direction: row;
  gap: 8px;
  padding: 13px 12px;
  border-radius: 12px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

export default TimelineCard;
