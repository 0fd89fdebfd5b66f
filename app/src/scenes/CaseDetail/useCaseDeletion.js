import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../components/useConfirm';
import { deleteCase } from '../../services/cases';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import { formatCaseNumber } from '../../utils/caseText';

/** Returns the action that asks for confirmation, deletes the case and leaves its screen. */
export const useCaseDeletion = (courtCase) => {
  const navigation = useNavigation();
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatCaseNumber(courtCase)}?`,
      message: 'Its hearings, notes, clients, files, shares and calendar event go with it. This can’t be undone.',
      confirmLabel: 'Delete case',
    });
    if (!isConfirmed) return;
    await deleteCase(account, { caseId: courtCase.id });
    navigation.goBack();
    showToast('Case deleted.');
  });
};
