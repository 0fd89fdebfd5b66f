import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const DiaryPicture = () => {
  const { colors, isDark } = useTheme();
  const coverColor = isDark ? colors.primary : colors.header;
  return (
    <Svg width={136} height={136} viewBox="0 0 136 136" aria-hidden>
      <Circle cx={68} cy={68} r={68} fill={colors.primarySoft} />
      <Rect x={30} y={22} width={78} height={96} rx={9} fill={coverColor} />
      <Rect x={38} y={22} width={3} height={96} fill={colors.headerTrack} />
      <Rect x={51} y={42} width={44} height={26} rx={5} fill={colors.background} />
      <Path d="M59 51H87M59 59H77" stroke={colors.primary} strokeWidth={3} strokeLinecap="round" />
      <Path d="M84 98H97V132L90.5 126L84 132Z" fill={colors.accent} />
    </Svg>
  );
};

export default DiaryPicture;
