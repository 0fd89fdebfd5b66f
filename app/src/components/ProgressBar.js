import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from 'styled-components/native';

/** `progress` runs from 0 to 1. */
const ProgressBar = ({ label, progress }) => {
  const theme = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={Math.round(progress * 100)}>
      <Bar progress={progress} width={null} height={5} borderWidth={0} color={theme.colors.primary} unfilledColor={theme.colors.divider} />
    </View>
  );
};

export default ProgressBar;
