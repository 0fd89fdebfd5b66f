import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { BRAND_MARK_PATH } from '../utils/brandMark';

const BrandMark = ({ size }) => {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.headerTrack} />
      <Path d={BRAND_MARK_PATH} fill={colors.onHeader} />
    </Svg>
  );
};

export default BrandMark;
