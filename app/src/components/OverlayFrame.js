import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, BackHandler, Easing, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

const ENTRY_ANIMATION = { toValue: 1, duration: 200, easing: Easing.out(Easing.cubic), useNativeDriver: true };

/** The scrim and entry animation of a sheet or dialog. A tap on the scrim and Android's Back call `onDismiss`. */
const OverlayFrame = ({ label, role, justifyContent, onDismiss, children }) => {
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    Animated.timing(progress, ENTRY_ANIMATION).start();
    // The newest listener runs first, so subscribing once keeps Back with the topmost overlay.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [48, 0] });

  return (
    <Scrim style={{ opacity: progress, justifyContent, paddingTop: insets.top + 8 }}>
      <Pressable role="button" aria-label="Close" style={StyleSheet.absoluteFill} onPress={() => onDismiss()} />
      <Panel role={role} aria-label={label} onAccessibilityEscape={() => onDismiss()} style={{ transform: [{ translateY }] }}>
        {children}
      </Panel>
    </Scrim>
  );
};

const Scrim = styled(Animated.View)`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Panel = styled(Animated.View)`
  flex-shrink: 1;
`;

export default OverlayFrame;
