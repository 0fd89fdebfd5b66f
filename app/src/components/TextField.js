import { useState } from 'react';
import styled, { useTheme } from 'styled-components/native';
import FieldFrame from './FieldFrame';

/** A labelled TextInput. `isCode` spaces the characters of a CNR or a sign-in code; `fill` takes the parent's free space. */
const TextField = ({ label, hint, error, counter, trailing, isCode = false, fill = false, onBlur, ...inputProps }) => {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter} isFocused={isFocused} fill={fill}>
      <Input
        aria-label={label}
        placeholderTextColor={theme.colors.textMuted}
        cursorColor={theme.colors.primary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        $isCode={isCode}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
};

const Input = styled.TextInput`
  flex: 1;
  align-self: stretch;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 96 : 48)}px;
  padding: 12px 0;
  color: ${({ theme }) => theme.colors.text};
  font-family: ${({ theme, $isCode }) => ($isCode ? theme.fonts.bold : theme.fonts.medium)};
  font-size: 16px;
  letter-spacing: ${({ $isCode }) => ($isCode ? 1.5 : 0)}px;
`;

export default TextField;
