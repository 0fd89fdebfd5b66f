import styled from 'styled-components/native';
import AppIcon from './AppIcon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color = 'onHeader', isBusy = false, onPress, ...touchableProps }) => (
  <Target aria-label={label} aria-busy={isBusy} onPress={isBusy ? undefined : () => onPress()} {...touchableProps}>
    {isBusy ? <Spinner color={color} /> : <AppIcon icon={icon} color={color} size={22} />}
  </Target>
);

const Target = styled(Touchable)`
  width: 44px;
  height: 44px;
  align-items: center;
  justify-content: center;
`;

export default IconButton;
