import styled from 'styled-components/native';
import AppText from './AppText';
import Touchable from './Touchable';

const SURFACES = {
  body: { track: 'card', thumb: 'primary', selectedText: 'onPrimary', text: 'textMuted' },
  header: { track: 'headerTrack', thumb: 'headerSelected', selectedText: 'primary', text: 'onHeader' },
};

/** One choice among `options` (`{ value, label, disabled }`). `surface` names what it is drawn on. */
const SegmentedControl = ({ label, options, value, onChange, surface = 'body' }) => {
  const colors = SURFACES[surface];
  return (
    <Track role="tablist" aria-label={label} $color={colors.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Target key={option.value} role="tab" aria-selected={isSelected} disabled={option.disabled} onPress={() => onChange(option.value)}>
            <Thumb $color={isSelected ? colors.thumb : colors.track}>
              <AppText variant="label" color={isSelected ? colors.selectedText : colors.text} numberOfLines={1}>
                {option.label}
              </AppText>
            </Thumb>
          </Target>
        );
      })}
    </Track>
  );
};

const Track = styled.View`
  flex-direction: row;
  padding: 0 4px;
  border-radius: 28px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Target = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  padding: 4px 0;
`;

const Thumb = styled.View`
  min-height: 36px;
  padding: 0 14px;
  align-items: center;
  justify-content: center;
  border-radius: 24px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export default SegmentedControl;
