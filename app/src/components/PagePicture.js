import Svg, { Circle, Path, Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { TONES } from '../theme';
import AppIcon from './AppIcon';

/** Two sheets of paper with `icon` on a seal: the picture of an empty or failed state. */
const PagePicture = ({ icon, tone = 'primary' }) => {
  const { colors } = useTheme();
  const inkColor = colors[TONES[tone].foreground];
  return (
    <Frame aria-hidden>
      <Svg width={120} height={120} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={60} fill={colors[TONES[tone].background]} />
        <Rect x={28} y={26} width={54} height={68} rx={8} fill={inkColor} transform="rotate(-10 55 60)" />
        <Rect x={34} y={23} width={54} height={70} rx={8} fill={colors.background} stroke={inkColor} strokeWidth={2.5} />
        <Path d="M45 39H77M45 49H70M45 59H60" stroke={inkColor} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      <Seal style={{ backgroundColor: inkColor }}>
        <AppIcon icon={icon} color="background" size={22} />
      </Seal>
    </Frame>
  );
};

const Frame = styled.View`
  width: 120px;
  height: 120px;
`;

const Seal = styled.View`
  position: absolute;
  right: 12px;
  bottom: 12px;
  padding: 10px;
  border-radius: 21px;
`;

export default PagePicture;
