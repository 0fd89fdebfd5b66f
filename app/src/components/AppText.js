import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Text in one of the theme's typography variants and colour names. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const theme = useTheme();
  return <Text style={[theme.typography[variant], { color: theme.colors[color], textAlign: align }, style]} {...textProps} />;
};

export default AppText;
