import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import AppText from './AppText';
import Button from './Button';
import OverlayFrame from './OverlayFrame';
import Stack from './Stack';

/** A question with `actions` (`{ label, value, variant }`) and Cancel. It closes with the chosen value, or with undefined. */
const Dialog = ({ title, message, actions, cancelLabel = 'Cancel', onClose }) => (
  <OverlayFrame role="alertdialog" label={title} justifyContent="center" onDismiss={onClose}>
    <Surface>
      <ScrollView alwaysBounceVertical={false}>
        <Stack gap={8}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </Stack>
      </ScrollView>
      <Stack gap={8}>
        {actions.map(({ label, value, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
        ))}
        <Button label={cancelLabel} variant="text" onPress={onClose} />
      </Stack>
    </Surface>
  </OverlayFrame>
);

const Surface = styled.View`
  flex-shrink: 1;
  gap: 20px;
  margin: 0 24px 48px;
  padding: 24px 20px 12px;
  border-radius: 24px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.background};
`;

export default Dialog;
