import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import SkeletonRows from '../../components/SkeletonRows';
import Stack from '../../components/Stack';
import StackHeader from '../../components/StackHeader';
import { addPasskey } from '../../services/passkeys';
import { useAccount } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import SavedPasskeyRow from './SavedPasskeyRow';
import { usePasskeys } from './usePasskeys';

const OFFLINE_MESSAGE = 'Connect to add or remove a passkey.';
const UNSUPPORTED_MESSAGE = 'This phone doesn’t support passkeys. You can always sign in with an emailed code.';

const PasskeysScreen = () => {
  const account = useAccount();
  const showToast = useToast();
  const { isOnline } = useSyncStatus();
  const { data: passkeys, error, refetch } = usePasskeys();
  const isSupported = account.device.passkeys.isSupported();

  const addition = useAction(async () => {
    const passkey = await addPasskey(account);
    if (passkey) await refetch();
    showToast(passkey ? 'Passkey added.' : 'Cancelled. No passkey was added.', { isError: !passkey });
  });

  const renderContent = () => {
    if (!passkeys && !isOnline) return <EmptyState icon={WifiOff} tone="warning" title="You’re offline" message={OFFLINE_MESSAGE} />;
    if (error) return <ErrorState title="Your passkeys couldn’t be loaded" error={error} onRetry={refetch} />;
    if (!passkeys) return <SkeletonRows rowCount={2} />;
    if (passkeys.length === 0) {
      const message = isSupported
        ? 'With a passkey you sign in by fingerprint, face or screen lock, without waiting for a code.'
        : UNSUPPORTED_MESSAGE;
      return <EmptyState icon={KeyRound} title="No passkeys yet" message={message} />;
    }
    return (
      <ScrollBody layout="list">
        <OfflineNotice message={OFFLINE_MESSAGE} />
        {!isSupported && <Banner icon={Info} message={UNSUPPORTED_MESSAGE} />}
        {passkeys.map((passkey) => (
          <SavedPasskeyRow key={passkey.id} passkey={passkey} onRemoved={refetch} />
        ))}
      </ScrollBody>
    );
  };

  return (
    <Screen header={<StackHeader title="Passkeys" />}>
      <Stack fill>{renderContent()}</Stack>
      <ScreenFooter>
        <Button fill label="Add a passkey" icon={Plus} disabled={!isOnline || !isSupported} isBusy={addition.isPending} onPress={addition.mutate} />
      </ScreenFooter>
    </Screen>
  );
};

export default PasskeysScreen;
