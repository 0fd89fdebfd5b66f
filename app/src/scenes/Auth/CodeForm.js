import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Stack from '../../components/Stack';
import TextField from '../../components/TextField';
import { useSessionActions } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction, useFormAction } from '../../state/useAction';
import { getErrorMessage } from '../../services/errorMessages';

const CODE_LENGTH = 6;

const CodeForm = ({ email, onChangeEmail }) => {
  const { requestCode, verifyCode } = useSessionActions();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const signIn = useFormAction((enteredCode) => verifyCode(email, enteredCode));
  const resendCode = useAction(async () => {
    await requestCode(email);
    setCode('');
    signIn.reset();
    showToast('A new code is on its way.');
  });

  const changeCode = (text) => {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || signIn.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) signIn.mutate(digits);
    else signIn.reset();
  };

  const isCodeRejected = signIn.error?.status === 400;
  return (
    <Stack gap={14}>
      <AppText variant="heading" role="heading">
        Check your email
      </AppText>
      <AppText color="textMuted">
        We sent a code to <AppText variant="bodyBold">{email}</AppText>. It works for 10 minutes.
      </AppText>
      <TextField
        label="Six-digit code"
        value={code}
        error={isCodeRejected ? getErrorMessage(signIn.error) : undefined}
        isCode
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
      />
      {!isCodeRejected && <ErrorBanner error={signIn.error} onRetry={() => signIn.mutate(code)} />}
      <Button label="Sign in" disabled={code.length < CODE_LENGTH} isBusy={signIn.isPending} onPress={() => signIn.mutate(code)} />
      <Stack horizontal gap={8}>
        <Button fill variant="text" size="compact" label="Send a new code" isBusy={resendCode.isPending} onPress={resendCode.mutate} />
        <Button fill variant="text" size="compact" label="Change email" onPress={onChangeEmail} />
      </Stack>
    </Stack>
  );
};

export default CodeForm;
