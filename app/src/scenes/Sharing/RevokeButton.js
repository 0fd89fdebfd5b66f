import LinkButton from '../../components/LinkButton';
import Spinner from '../../components/Spinner';
import { useConfirm } from '../../components/useConfirm';
import { revokeShare } from '../../services/shares';
import { useAccount } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';

const RevokeButton = ({ caseId, shareId, question, consequence, ...buttonProps }) => {
  const account = useAccount();
  const { isOnline } = useSyncStatus();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const revocation = useAction(async () => {
    await revokeShare(account, { caseId, shareId });
    showToast('Access revoked.');
  });

  const confirmRevocation = async () => {
    if (await requestConfirmation({ title: question, message: consequence, confirmLabel: 'Revoke' })) revocation.mutate();
  };

  if (revocation.isPending) return <Spinner color="accent" />;
  return <LinkButton label="Revoke" color="accent" disabled={!isOnline} onPress={confirmRevocation} {...buttonProps} />;
};

export default RevokeButton;
