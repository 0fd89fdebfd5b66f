import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useKeyboardVisibility } from '../state/keyboard';
import AppText from './AppText';
import FormScrollView from './FormScrollView';
import OverlayFrame from './OverlayFrame';
import { useSwipeDown } from './useSwipeDown';

/** A bottom sheet for a short task: the root of a component opened with `useOpenOverlay`. The children scroll above `footer`. */
const Sheet = ({ title, subtitle, footer, gap = 16, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const swipeHandlers = useSwipeDown(() => onClose());
  const isKeyboardVisible = useKeyboardVisibility();
  const contentStyle = { gap, paddingHorizontal: 20, paddingBottom: 4 };

  return (
    <OverlayFrame role="dialog" label={title} justifyContent="flex-end" onDismiss={onClose}>
      <Surface style={{ paddingBottom: insets.bottom + 12 }}>
        <Head {...swipeHandlers}>
          <Handle />
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="small" color="textMuted" numberOfLines={isKeyboardVisible ? 1 : undefined}>
              {subtitle}
            </AppText>
          )}
        </Head>
        <FormScrollView alwaysBounceVertical={false} contentContainerStyle={contentStyle}>
          {children}
        </FormScrollView>
        {footer && <Footer>{footer}</Footer>}
      </Surface>
    </OverlayFrame>
  );
};

const Surface = styled.View`
  flex-shrink: 1;
  border-top-left-radius: 24px;
  border-top-right-radius: 24px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Head = styled.View`
  padding: 10px 20px 12px;
`;

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin-bottom: 14px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Footer = styled.View`
  gap: 4px;
  padding: 12px 20px 0;
`;

export default Sheet;
