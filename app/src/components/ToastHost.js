import { useAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { toastAtom } from '../state/toast';
import AppIcon from './AppIcon';
import AppText from './AppText';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
const FOOTER_CLEARANCE = 76;

const ToastHost = () => {
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, setToast]);

  if (!toast) return null;
  const foreground = toast.isError ? 'onAccent' : 'background';
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast role="status" $isError={toast.isError} style={{ marginBottom: insets.bottom + FOOTER_CLEARANCE }}>
        <AppIcon icon={toast.isError ? CircleAlert : CircleCheck} color={foreground} size={18} />
        <Message variant="smallBold" color={foreground}>
          {toast.message}
        </Message>
      </Toast>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: 20, pointerEvents: 'none' },
});

const Toast = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  max-width: 100%;
  padding: 12px 16px;
  border-radius: 16px;
  background-color: ${({ theme, $isError }) => ($isError ? theme.colors.accent : theme.colors.text)};
`;

const Message = styled(AppText)`
  flex-shrink: 1;
`;

export default ToastHost;
