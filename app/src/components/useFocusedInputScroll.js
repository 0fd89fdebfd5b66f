import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

const FIELD_LABEL_HEIGHT = 32;

/** Returns the props of a ScrollView that scrolls to its focused input once the keyboard has shortened it, which iOS does not do by itself. */
export const useFocusedInputScroll = () => {
  const ref = useRef(null);
  const innerViewRef = useRef(null);

  useEffect(() => {
    const scrollToInput = (left, top) => ref.current?.scrollTo({ y: top - FIELD_LABEL_HEIGHT });
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(innerViewRef.current, scrollToInput)
    );
    return () => subscription.remove();
  }, []);

  return { ref, innerViewRef };
};
