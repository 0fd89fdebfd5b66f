import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Stack from './Stack';
import Touchable from './Touchable';

/**
 * A card with `icon` or `leading`, a title, a subtitle and the children below them.
 * `trailing` is outside the pressable area, so that it can be a control of its own; without it a pressable row ends in a chevron.
 */
const ListRow = ({ icon, leading, title, subtitle, subtitleColor = 'textMuted', isDestructive = false, trailing, children, ...touchableProps }) => (
  <Surface>
    <Content as={touchableProps.onPress ? Touchable : undefined} {...touchableProps}>
      {icon ? <AppIcon icon={icon} color={isDestructive ? 'accent' : 'primary'} /> : leading}
      <Stack fill>
        <AppText variant="bodyBold" color={isDestructive ? 'accent' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
        {children}
      </Stack>
      {touchableProps.onPress && trailing === undefined && <AppIcon icon={ChevronRight} color="textMuted" size={18} />}
    </Content>
    {trailing}
  </Surface>
);

const Surface = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: 0 14px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Content = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 11px 0;
`;

export default ListRow;
