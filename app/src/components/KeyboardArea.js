import { useEffect, useMemo, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { KeyboardVisibilityContext } from '../state/keyboard';
import Stack from './Stack';

// KeyboardAvoidingView listens to the same events, so the layout changes in one step.
const KEYBOARD_EVENTS =
  Platform.OS === 'ios' ? { show: 'keyboardWillShow', hide: 'keyboardWillHide' } : { show: 'keyboardDidShow', hide: 'keyboardDidHide' };

/**
 * Keeps the whole app above the keyboard, and removes the bottom inset while the keyboard covers the home bar.
 * There is one, at the root, because a KeyboardAvoidingView ignores a keyboard that opened before it mounted.
 */
const KeyboardArea = ({ children }) => {
  const windowInsets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);
  const insets = useMemo(() => (isKeyboardVisible ? { ...windowInsets, bottom: 0 } : windowInsets), [isKeyboardVisible, windowInsets]);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(KEYBOARD_EVENTS.show, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(KEYBOARD_EVENTS.hide, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return (
    <KeyboardVisibilityContext value={isKeyboardVisible}>
      <SafeAreaInsetsContext value={insets}>
        <Frame behavior="padding">
          {/* An absolutely positioned child would ignore the frame's padding. */}
          <Stack fill>{children}</Stack>
        </Frame>
      </SafeAreaInsetsContext>
    </KeyboardVisibilityContext>
  );
};

const Frame = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

export default KeyboardArea;
