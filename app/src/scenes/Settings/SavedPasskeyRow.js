import KeyRound from 'lucide-react-native/icons/key-round';
import IconTile from '../../components/IconTile';
import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import { useConfirm } from '../../components/useConfirm';
import { removePasskey } from '../../services/passkeys';
import { useAccount } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import { formatShortDate, getCourtDate } from '../../utils/dates';

const SavedPasskeyRow = ({ passkey, onRemoved }) => {
  const account = useAccount();
  const { isOnline } = useSyncStatus();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in. You can still sign in with an emailed code.',
      confirmLabel: 'Remove passkey',
    });
    if (!isConfirmed) return;
    await removePasskey(account, { passkeyId: passkey.id });
    await onRemoved();
    showToast('Passkey removed.');
  });

  return (
    <ListRow
      leading={<IconTile icon={KeyRound} />}
      title={passkey.name || 'Passkey'}
      subtitle={`${passkey.lastUsedAt ? 'Last used' : 'Added'} ${formatShortDate(getCourtDate(passkey.lastUsedAt ?? passkey.createdAt))}`}
      trailing={<LinkButton label="Remove" color="accent" disabled={!isOnline || removal.isPending} onPress={removal.mutate} />}
    />
  );
};

export default SavedPasskeyRow;
