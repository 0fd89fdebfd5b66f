import { useContext, useEffect, useRef, useState } from 'react';
import styled, { useTheme } from 'styled-components/native';
import FieldFrame from './FieldFrame';
import { ScrollToFieldContext } from './FormScrollView';

/** A labelled TextInput. `isCode` spaces the characters of a CNR or a sign-in code; `fill` takes the parent's free space. */
const TextField = ({ label, hint, error, counter, trailing, isCode = false, fill = false, onBlur, ...inputProps }) => {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [frameHeight, setFrameHeight] = useState(0);
  const frameRef = useRef(null);
  const scrollToField = useContext(ScrollToFieldContext);

  useEffect(() => {
    if (isFocused && frameHeight > 0) scrollToField?.(frameRef.current);
  }, [isFocused, frameHeight, scrollToField]);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      hint={hint}
      error={error}
      counter={counter}
      isFocused={isFocused}
      fill={fill}
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}>
      <Input
        aria-label={label}
        placeholderTextColor={theme.colors.textMuted}
        cursorColor={theme.colors.primary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        $isCode={isCode}
        $growsWithText={inputProps.multiline && !fill}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
};

// The maximum height fits above the keyboard of a small phone. A longer text scrolls inside the input, which follows the caret.
const Input = styled.TextInput`
  flex: 1;
  align-self: stretch;
  min-width: 0;
  ${({ $growsWithText }) => ($growsWithText ? 'min-height: 96px; max-height: 132px;' : 'min-height: 48px;')}
  padding: 12px 0;
  color: ${({ theme }) => theme.colors.text};
  font-family: ${({ theme, $isCode }) => ($isCode ? theme.fonts.bold : theme.fonts.medium)};
  font-size: 16px;
  letter-spacing: ${({ $isCode }) => ($isCode ? 1.5 : 0)}px;
`;

export default TextField;
