import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useConfirm } from '../../components/useConfirm';
import { revokeShare } from '../../services/shares';
import { useAccount } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import { formatCaseNumber } from '../../utils/caseText';

/** Returns the menu item with which a fellow advocate leaves a shared case. */
export const useLeaveShareItem = (courtCase) => {
  const navigation = useNavigation();
  const account = useAccount();
  const { isOnline } = useSyncStatus();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  const leaveShare = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${formatCaseNumber(courtCase)}?`,
      message: `It goes from your diary and this phone. ${courtCase.ownerName} keeps the case and can share it again.`,
      confirmLabel: 'Leave case',
    });
    if (!isConfirmed) return;
    // A fellow advocate receives only their own share.
    await revokeShare(account, { caseId: courtCase.id, shareId: courtCase.shares[0].id });
    if (navigation.isFocused()) navigation.goBack();
    showToast('You left the case.');
  });

  return {
    label: 'Leave shared case',
    description: isOnline ? '' : 'Offline. Connect to leave this case.',
    icon: LogOut,
    isDestructive: true,
    disabled: !isOnline,
    onPress: leaveShare.mutate,
  };
};
