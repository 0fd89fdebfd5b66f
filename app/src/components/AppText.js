import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';

const INDIAN_SCRIPT_PATTERN = /[\u0900-\u0DFF]/;
// Vowel signs and conjuncts reach above and below a line that is sized for Latin letters.
const INDIAN_SCRIPT_LINE_HEIGHT_RATIO = 1.7;

const hasIndianScript = (children) => [children].flat().some((child) => typeof child === 'string' && INDIAN_SCRIPT_PATTERN.test(child));

/** Text in one of the theme's typography variants and colour names. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const theme = useTheme();
  const typography = theme.typography[variant];
  const lineHeight = hasIndianScript(textProps.children) ? typography.fontSize * INDIAN_SCRIPT_LINE_HEIGHT_RATIO : typography.lineHeight;
  return <Text style={[typography, { color: theme.colors[color], textAlign: align, lineHeight }, style]} {...textProps} />;
};

export default AppText;
