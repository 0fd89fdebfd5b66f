import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';

const CaseTabBar = ({ state, navigation }) => (
  <Bar role="tablist" aria-label="Case">
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
      {state.routes.map((route, index) => {
        const isSelected = state.index === index;
        return (
          <Tab key={route.key} role="tab" aria-selected={isSelected} onPress={() => navigation.jumpTo(route.name)}>
            <Underline $isSelected={isSelected}>
              <AppText variant="label" color={isSelected ? 'primary' : 'textMuted'}>
                {route.name}
              </AppText>
            </Underline>
          </Tab>
        );
      })}
    </ScrollView>
  </Bar>
);

const styles = StyleSheet.create({ tabs: { flexGrow: 1, paddingHorizontal: 6 } });

const Bar = styled.View`
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
`;

const Tab = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  padding: 0 8px;
`;

const Underline = styled.View`
  padding: 15px 0 8px;
  border-bottom-width: 3px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.background)};
`;

export default CaseTabBar;
