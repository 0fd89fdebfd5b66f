import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import { TONES } from '../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Stack from './Stack';
import Touchable from './Touchable';

/** A notice with a bold `title`, a `message` or both. With `onPress` it is a button that ends in `actionLabel` or a chevron. */
const Banner = ({ icon, title, message, tone = 'warning', actionLabel, onPress, style }) => {
  const { foreground, background } = TONES[tone];
  return (
    <Surface as={onPress ? Touchable : undefined} role={onPress ? 'button' : 'alert'} onPress={onPress} style={style} $background={background}>
      <AppIcon icon={icon} color={foreground} size={18} />
      <Stack fill>
        <AppText variant="small" color={foreground}>
          <AppText variant="smallBold" color={foreground}>
            {title}
          </AppText>
          {title && message ? ` ${message}` : message}
        </AppText>
      </Stack>
      {onPress && actionLabel && (
        <AppText variant="smallBold" color={foreground}>
          {actionLabel}
        </AppText>
      )}
      {onPress && !actionLabel && <AppIcon icon={ChevronRight} color={foreground} size={18} />}
    </Surface>
  );
};

const Surface = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 10px 14px;
  border-radius: 16px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

export default Banner;
