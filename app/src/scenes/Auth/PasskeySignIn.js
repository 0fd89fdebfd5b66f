import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { verifyPasskey } from '../../services/passkeys';
import { useDevice } from '../../state/device';
import { useSessionActions } from '../../state/session';
import { useFormAction } from '../../state/useAction';

const NOTICES = {
  unsupported: 'This phone doesn’t support passkeys. Use an emailed code.',
  cancelled: 'No passkey was used. Sign in with an emailed code, then add a passkey in Settings.',
};

const PasskeySignIn = () => {
  const device = useDevice();
  const { startSession } = useSessionActions();
  const signIn = useFormAction(async () => {
    if (!device.passkeys.isSupported()) return 'unsupported';
    const session = await verifyPasskey(device);
    if (!session) return 'cancelled';
    await startSession(session);
    return 'signedIn';
  });
  const notice = NOTICES[signIn.data];

  return (
    <>
      <Button label="Sign in with a passkey" icon={KeyRound} variant="soft" isBusy={signIn.isPending} onPress={signIn.mutate} />
      {notice && <Banner icon={Info} message={notice} />}
      <ErrorBanner error={signIn.error} />
    </>
  );
};

export default PasskeySignIn;
