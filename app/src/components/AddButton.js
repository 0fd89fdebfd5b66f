import Plus from 'lucide-react-native/icons/plus';
import styled from 'styled-components/native';
import AppIcon from './AppIcon';
import Touchable from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 88;

const AddButton = ({ label, onPress }) => (
  <Circle aria-label={label} onPress={onPress}>
    <AppIcon icon={Plus} color="onAccent" size={26} />
  </Circle>
);

// styled-components turns a CSS box-shadow into the shadow props that only iOS draws.
const Circle = styled(Touchable).attrs(({ theme }) => ({ style: { boxShadow: `0px 4px 12px ${theme.colors.shadow}` } }))`
  position: absolute;
  right: 16px;
  bottom: 16px;
  width: 56px;
  height: 56px;
  border-radius: 28px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.accent};
`;

export default AddButton;
