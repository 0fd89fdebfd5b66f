import MessageSquare from 'lucide-react-native/icons/message-square';
import Badge from '../../components/Badge';
import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { useConfirm } from '../../components/useConfirm';
import { requestAutoSms } from '../../services/account';
import { useAccount, useUser } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';

const QUESTION = {
  title: 'Ask for automated SMS?',
  message: 'Once the Peshi team switches it on, every client on your cases is texted at 6 pm on the day before their hearing.',
  confirmLabel: 'Send request',
  variant: 'filled',
};

const renderRow = (subtitle, trailing) => <ListRow icon={MessageSquare} title="Automated SMS" subtitle={subtitle} trailing={trailing} />;

const AutoSmsRow = () => {
  const account = useAccount();
  const { autoSmsEnabled, autoSmsRequested, capabilities } = useUser();
  const { isOnline } = useSyncStatus();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  const sendRequest = useAction(async () => {
    await requestAutoSms(account);
    showToast('Request sent.');
  });

  const confirmRequest = async () => {
    if (await requestConfirmation(QUESTION)) sendRequest.mutate();
  };

  if (!capabilities.sms) return renderRow('Not available. Use Notify client to text from your phone.');
  if (autoSmsEnabled) return renderRow('Texts clients at 6 pm the day before.', <Badge label="On" tone="primary" />);
  if (autoSmsRequested) return renderRow('Off until Peshi switches it on.', <Badge label="Requested" tone="warning" />);
  return renderRow(
    isOnline ? 'Off. Texts clients at 6 pm.' : 'Off. Go online to ask.',
    sendRequest.isPending ? <Spinner /> : <LinkButton label="Ask to enable" disabled={!isOnline} onPress={confirmRequest} />
  );
};

export default AutoSmsRow;
