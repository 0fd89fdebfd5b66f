import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Sheet from './Sheet';
import Stack from './Stack';
import Touchable from './Touchable';

/** A sheet of actions or choices: `{ label, description, icon, isDestructive, isSelected, disabled, onPress }`. Falsy items are left out. */
const MenuSheet = ({ title, subtitle, items, onClose }) => {
  const selectItem = (item) => {
    onClose();
    item.onPress();
  };

  return (
    <Sheet title={title} subtitle={subtitle} gap={0} onClose={onClose}>
      {items.filter(Boolean).map((item, index) => (
        <MenuItem key={index} role="menuitem" aria-selected={item.isSelected} disabled={item.disabled} onPress={() => selectItem(item)}>
          {item.icon && <AppIcon icon={item.icon} color={item.isDestructive ? 'accent' : 'primary'} />}
          <Stack fill>
            <AppText variant="bodyBold" color={item.isDestructive ? 'accent' : 'text'}>
              {item.label}
            </AppText>
            {Boolean(item.description) && (
              <AppText variant="small" color="textMuted">
                {item.description}
              </AppText>
            )}
          </Stack>
          {item.isSelected && <AppIcon icon={Check} color="primary" />}
        </MenuItem>
      ))}
    </Sheet>
  );
};

const MenuItem = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 14px;
  min-height: 52px;
  padding: 8px 0;
`;

export default MenuSheet;
