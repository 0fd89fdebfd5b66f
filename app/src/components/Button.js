import styled from 'styled-components/native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANTS = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  soft: { foreground: 'primary', background: 'primarySoft' },
  text: { foreground: 'primary' },
  danger: { foreground: 'onAccent', background: 'accent' },
  dangerSoft: { foreground: 'accent', background: 'accentSoft' },
  dangerText: { foreground: 'accent' },
};

const SIZES = {
  regular: { height: 52, radius: 16, padding: 16, textVariant: 'bodyBold' },
  compact: { height: 44, radius: 12, padding: 8, textVariant: 'label' },
  pill: { height: 44, radius: 22, padding: 14, textVariant: 'smallBold' },
};

/** `fill` shares a row equally with the other buttons in it. */
const Button = ({ label, icon, variant = 'filled', size = 'regular', fill = false, isBusy = false, onPress, ...touchableProps }) => {
  const { foreground, background } = VARIANTS[variant];
  return (
    <Surface
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      $background={background}
      $size={SIZES[size]}
      $fill={fill}
      {...touchableProps}>
      {isBusy && <Spinner color={foreground} />}
      {!isBusy && icon && <AppIcon icon={icon} color={foreground} size={18} />}
      <ButtonLabel variant={SIZES[size].textVariant} color={foreground} align="center">
        {label}
      </ButtonLabel>
    </Surface>
  );
};

const Surface = styled(Touchable)`
  ${({ $fill }) => ($fill ? 'flex: 1;' : '')}
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${({ $size }) => $size.height}px;
  padding: 4px ${({ $size }) => $size.padding}px;
  border-radius: ${({ $size }) => $size.radius}px;
  background-color: ${({ theme, $background }) => theme.colors[$background] ?? 'transparent'};
`;

const ButtonLabel = styled(AppText)`
  flex-shrink: 1;
`;

export default Button;
