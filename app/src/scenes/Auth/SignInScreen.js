import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import Stack from '../../components/Stack';
import { useKeyboardVisibility } from '../../state/keyboard';
import { useSession } from '../../state/session';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

const SHORT_SCREEN_HEIGHT = 720;

const SignInScreen = () => {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const scrollViewRef = useRef(null);
  const { expiredEmail } = useSession();
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showCodeForm = (recipientEmail) => {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  };

  // The scroll view shrinks when the keyboard opens; the form is at its end.
  const revealForm = () => scrollViewRef.current?.scrollToEnd();

  return (
    <Backdrop style={{ paddingTop: insets.top }}>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={revealForm}
        onContentSizeChange={revealForm}>
        <Introduction>
          <Stack horizontal={isShortScreen} gap={16}>
            <BrandMark size={isShortScreen ? 56 : 72} />
            <AppText variant="display" color="onHeader" role="heading">
              Peshi
            </AppText>
          </Stack>
          <AppText variant="lead" color="onHeaderMuted">
            {'Your case diary, in step with\nthe court record.'}
          </AppText>
        </Introduction>
        <FormPanel style={{ paddingBottom: insets.bottom + 12 }}>
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailForm initialEmail={email} hasSessionExpired={Boolean(expiredEmail)} onCodeSent={showCodeForm} />
          )}
          {!isKeyboardVisible && (
            <Footnote horizontal gap={8}>
              <AppIcon icon={WifiOff} color="textMuted" size={16} />
              <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
                Your diary opens even without a signal.
              </AppText>
            </Footnote>
          )}
        </FormPanel>
      </ScrollView>
    </Backdrop>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

const Backdrop = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.header};
`;

const Introduction = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 12px;
  padding: 24px;
`;

const FormPanel = styled.View`
  flex-grow: 1;
  justify-content: space-between;
  gap: 20px;
  padding: 28px 20px 0;
  border-top-left-radius: 20px;
  border-top-right-radius: 20px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Footnote = styled(Stack)`
  justify-content: center;
`;

export default SignInScreen;
