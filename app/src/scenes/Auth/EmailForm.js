import { yupResolver } from '@hookform/resolvers/yup';
import Info from 'lucide-react-native/icons/info';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import Stack from '../../components/Stack';
import { useKeyboardVisibility } from '../../state/keyboard';
import { useSessionActions } from '../../state/session';
import { useFormAction } from '../../state/useAction';
import { EMAIL_SCHEMA } from '../../utils/emailSchema';
import PasskeySignIn from './PasskeySignIn';

const FORM_SCHEMA = object({ email: EMAIL_SCHEMA.required('Enter your email address.') });

const EmailForm = ({ initialEmail, hasSessionExpired, onCodeSent }) => {
  const { requestCode } = useSessionActions();
  const isKeyboardVisible = useKeyboardVisibility();
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail }, resolver: yupResolver(FORM_SCHEMA) });
  const sendCode = useFormAction(async (email) => {
    await requestCode(email);
    onCodeSent(email);
  });
  const submitForm = handleSubmit(({ email }) => sendCode.mutate(email));

  return (
    <Stack gap={14}>
      <AppText variant="heading" role="heading">
        Sign in
      </AppText>
      {hasSessionExpired ? (
        <Banner icon={Info} title="Please sign in again." message="Your cases and unsent changes are still on this phone." />
      ) : (
        <AppText color="textMuted">We’ll email you a six-digit code. New here? The same code creates your account.</AppText>
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={sendCode.error} onRetry={submitForm} />
      <Button label="Email me a code" isBusy={sendCode.isPending} onPress={submitForm} />
      {!isKeyboardVisible && <PasskeySignIn />}
    </Stack>
  );
};

export default EmailForm;
