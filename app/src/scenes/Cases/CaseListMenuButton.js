import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import { useOpenOverlay } from '../../state/overlays';
import { useSyncNow } from '../../state/useSyncNow';

const CaseListMenuButton = () => {
  const openOverlay = useOpenOverlay();
  const syncNow = useSyncNow();

  const items = [{ label: 'Sync now', icon: RefreshCw, onPress: syncNow.mutate }];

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
