import styled from 'styled-components/native';
import AppIcon from '../components/AppIcon';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import { useKeyboardVisibility } from '../state/keyboard';

const HomeTabBar = ({ state, descriptors, navigation, insets }) => {
  const isKeyboardVisible = useKeyboardVisibility();
  if (isKeyboardVisible) return null;

  return (
    <Bar role="tablist" aria-label="Main" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isSelected = state.index === index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Tab key={route.key} role="tab" aria-label={title} aria-selected={isSelected} onPress={() => navigation.navigate(route.name)}>
            <IconPill $isSelected={isSelected} collapsable={false}>
              <AppIcon icon={icon} color={color} size={22} />
            </IconPill>
            <AppText variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {title}
            </AppText>
          </Tab>
        );
      })}
    </Bar>
  );
};

const Bar = styled.View`
  flex-direction: row;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.background};
`;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: 6px 0 4px;
`;

const IconPill = styled.View`
  padding: 4px 16px;
  border-radius: 15px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primarySoft : theme.colors.background)};
`;

export default HomeTabBar;
