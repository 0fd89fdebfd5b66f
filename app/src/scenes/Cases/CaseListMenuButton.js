import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileOutput from 'lucide-react-native/icons/file-output';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import { useOpenOverlay } from '../../state/overlays';
import { useSyncNow } from '../../state/useSyncNow';

const CaseListMenuButton = () => {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const syncNow = useSyncNow();

  const items = [
    { label: 'Export cases', icon: FileOutput, onPress: () => navigation.navigate('Export') },
    { label: 'Import cases', icon: Download, onPress: () => navigation.navigate('Import') },
    { label: 'Sync now', icon: RefreshCw, onPress: syncNow.mutate },
  ];

  return (
    <IconButton
      icon={EllipsisVertical}
      label="Cases menu"
      isBusy={syncNow.isPending}
      onPress={() => openOverlay(MenuSheet, { title: 'Cases', items })}
    />
  );
};

export default CaseListMenuButton;
