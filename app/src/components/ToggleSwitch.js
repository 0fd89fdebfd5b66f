import styled from 'styled-components/native';
import Touchable from './Touchable';

const ToggleSwitch = ({ label, value, onChange, disabled }) => (
  <Target role="switch" aria-label={label} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
    <Track $isOn={value}>
      <Thumb />
    </Track>
  </Target>
);

const Target = styled(Touchable)`
  min-height: 44px;
  justify-content: center;
`;

const Track = styled.View`
  width: 48px;
  padding: 3px;
  border-radius: 14px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : theme.colors.outline)};
`;

const Thumb = styled.View`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${({ theme }) => theme.colors.background};
`;

export default ToggleSwitch;
