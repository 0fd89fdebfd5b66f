import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { updateCase } from '../../services/cases';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';

/** Returns the items of the case menu with which the owner edits the case. */
export const useCaseEditMenuItems = ({ id: caseId, role, cnr, status, isFetched, lastSyncedAt }) => {
  const navigation = useNavigation();
  const account = useAccount();
  const showToast = useToast();
  const statusChange = useAction(async (newStatus) => {
    await updateCase(account, { caseId, status: newStatus });
    showToast(`Marked ${newStatus}.`);
  });

  if (role !== 'owner') return [];
  const hasOnlyTypedHeader = isFetched && !lastSyncedAt;
  return [
    {
      label: 'Edit case',
      description: cnr ? 'Label, file number, appearing for, remarks' : undefined,
      icon: Pencil,
      onPress: () => navigation.navigate('EditCase', { caseId }),
    },
    hasOnlyTypedHeader && { label: cnr ? 'Link another CNR' : 'Link a CNR', icon: Link, onPress: () => navigation.navigate('LinkCnr', { caseId }) },
    !cnr && status === 'pending' && { label: 'Mark disposed', icon: Archive, onPress: () => statusChange.mutate('disposed') },
    !cnr && status === 'disposed' && { label: 'Mark pending', icon: ArchiveRestore, onPress: () => statusChange.mutate('pending') },
  ];
};
