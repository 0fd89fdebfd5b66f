import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Info from 'lucide-react-native/icons/info';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import { useOpenOverlay } from '../../state/overlays';
import { formatCaseNumber } from '../../utils/caseText';
import { useCaseEditMenuItems } from '../CaseEdit/useCaseEditMenuItems';
import { useNotifyClient } from '../Notify/useNotifyClient';
import { useLeaveShareItem } from '../Sharing/useLeaveShareItem';
import { useCaseDeletion } from './useCaseDeletion';

const CaseMenuButton = ({ courtCase }) => {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const deletion = useCaseDeletion(courtCase);
  const editItems = useCaseEditMenuItems(courtCase);
  const leaveShareItem = useLeaveShareItem(courtCase);
  const notifyClient = useNotifyClient(courtCase);
  const isOwner = courtCase.role === 'owner';

  const items = [
    { label: 'Case details', icon: Info, onPress: () => navigation.navigate('CaseFields', { caseId: courtCase.id }) },
    isOwner && courtCase.isFetched && { label: 'Notify client', icon: Send, onPress: notifyClient },
    ...editItems,
    isOwner && { label: 'Delete case', icon: Trash, isDestructive: true, onPress: deletion.mutate },
    !isOwner && leaveShareItem,
  ];

  return (
    <IconButton icon={EllipsisVertical} label="Case menu" onPress={() => openOverlay(MenuSheet, { title: formatCaseNumber(courtCase), items })} />
  );
};

export default CaseMenuButton;
