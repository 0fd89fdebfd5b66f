import styled from 'styled-components/native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

/** A text action that lines up with the text around it, such as "Add note" or "Revoke". */
const LinkButton = ({ label, icon, trailingIcon, color = 'primary', onPress, ...touchableProps }) => (
  <Target aria-label={label} onPress={() => onPress()} {...touchableProps}>
    {icon && <AppIcon icon={icon} color={color} size={16} />}
    <AppText variant="smallBold" color={color}>
      {label}
    </AppText>
    {trailingIcon && <AppIcon icon={trailingIcon} color={color} size={16} />}
  </Target>
);

// The negative margin keeps the 44-point target from pushing its neighbours apart.
const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  min-width: 44px;
  min-height: 44px;
  margin: -8px 0;
`;

export default LinkButton;
