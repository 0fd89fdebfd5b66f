import Send from 'lucide-react-native/icons/send';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import OfflineNotice from '../../components/OfflineNotice';
import Stack from '../../components/Stack';
import { useDevice } from '../../state/device';
import { useSyncStatus } from '../../state/syncStatus';
import { useAction } from '../../state/useAction';
import { useSendMessage } from './useSendMessage';

/** `isOwnSms` means that the server has no SMS gateway, so the phone's SMS app sends the draft. */
const MessageActions = ({ draft, mobile, isOwnSms }) => {
  const { links } = useDevice();
  const { isOnline } = useSyncStatus();
  const sendMessage = useSendMessage();
  const openSms = useAction(() => links.openSms(mobile, draft.text));
  const openWhatsApp = useAction(() => links.openWhatsApp(mobile, draft.text));
  const wasSent = sendMessage.isSuccess && sendMessage.variables.recipient === draft.recipient;

  return (
    <>
      {isOwnSms ? (
        <Button label="Send from my own SMS app" icon={Send} onPress={openSms.mutate} />
      ) : (
        <Stack gap={8}>
          <OfflineNotice message="Connect to send with Peshi." />
          {isOnline && <ErrorBanner error={sendMessage.error} />}
          <Button
            label={wasSent ? 'Send again' : 'Send'}
            icon={Send}
            disabled={!isOnline}
            isBusy={sendMessage.isPending}
            onPress={() => sendMessage.mutate(draft)}
          />
        </Stack>
      )}
      <Button label="Send from my own WhatsApp" variant="text" onPress={openWhatsApp.mutate} />
    </>
  );
};

export default MessageActions;
