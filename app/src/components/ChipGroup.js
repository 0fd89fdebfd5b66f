import styled from 'styled-components/native';
import AppText from './AppText';
import Stack from './Stack';
import Touchable from './Touchable';

/** One choice among `options` (`{ value, label }`), on a line that scrolls. `gutter` pads both ends inside the scrolled area. */
const ChipGroup = ({ label, options, value, onChange, gutter = 0 }) => (
  <Line horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingHorizontal: gutter }}>
    <Stack horizontal gap={8} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Target key={option.value} role="radio" aria-checked={isSelected} onPress={() => onChange(option.value)}>
            <Chip $isSelected={isSelected}>
              <AppText variant="smallBold" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </AppText>
            </Chip>
          </Target>
        );
      })}
    </Stack>
  </Line>
);

const Line = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
`;

const Target = styled(Touchable)`
  min-width: 44px;
  min-height: 44px;
  justify-content: center;
`;

const Chip = styled.View`
  align-items: center;
  padding: 8px 13px;
  border-radius: 24px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.card)};
`;

export default ChipGroup;
