import { useEffect } from 'react';
import LaunchScreen from '../scenes/Auth/LaunchScreen';
import SignInScreen from '../scenes/Auth/SignInScreen';
import StartupErrorScreen from '../scenes/Auth/StartupErrorScreen';
import { useSession, useSessionActions } from '../state/session';
import RootNavigator from './RootNavigator';

/** Restores the saved session, then shows the sign-in screen or the signed-in app. */
const SessionGate = () => {
  const { status, error } = useSession();
  const { restoreSession } = useSessionActions();

  useEffect(() => {
    if (status === 'loading') restoreSession();
  }, [status, restoreSession]);

  if (status === 'loading') return <LaunchScreen />;
  if (status === 'failed') return <StartupErrorScreen error={error} onRetry={restoreSession} />;
  if (status === 'signedOut') return <SignInScreen />;
  return <RootNavigator />;
};

export default SessionGate;
