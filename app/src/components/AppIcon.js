import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

/** A decorative lucide icon in one of the theme's colour names. */
const AppIcon = ({ icon: LucideIcon, color = 'text', size = 20 }) => {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <LucideIcon color={theme.colors[color]} size={size} />
    </View>
  );
};

export default AppIcon;
