import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';
import AppIcon from '../../components/AppIcon';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import ListedCaseSummary from './ListedCaseSummary';

const MoveDayRow = ({ courtCase, date, isChecked, onToggle }) => (
  <Card role="checkbox" aria-checked={isChecked} onPress={onToggle}>
    <Stack horizontal gap={12}>
      <Checkbox $isChecked={isChecked}>{isChecked && <AppIcon icon={Check} color="onPrimary" size={16} />}</Checkbox>
      <Stack fill>
        <ListedCaseSummary courtCase={courtCase} date={date} />
      </Stack>
    </Stack>
  </Card>
);

const Checkbox = styled.View`
  width: 24px;
  height: 24px;
  align-items: center;
  justify-content: center;
  border-radius: 6px;
  border-width: 2px;
  border-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.primary : theme.colors.outline)};
  background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.primary : theme.colors.card)};
`;

export default MoveDayRow;
