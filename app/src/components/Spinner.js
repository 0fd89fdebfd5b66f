import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

const Spinner = ({ color = 'primary' }) => {
  const theme = useTheme();
  return <ActivityIndicator aria-label="Loading" color={theme.colors[color]} />;
};

export default Spinner;
