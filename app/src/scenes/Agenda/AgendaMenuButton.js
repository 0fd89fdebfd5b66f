import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import { useOpenOverlay } from '../../state/overlays';
import { useSyncNow } from '../../state/useSyncNow';
import { formatDate } from '../../utils/dates';

const AgendaMenuButton = ({ date }) => {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const syncNow = useSyncNow();

  const items = [
    {
      label: 'Move this day',
      description: 'For a holiday or a judge on leave',
      icon: CalendarSync,
      onPress: () => navigation.navigate('MoveDay', { date }),
    },
    { label: 'Sync now', icon: RefreshCw, onPress: syncNow.mutate },
  ];
  const openMenu = () => openOverlay(MenuSheet, { title: formatDate(date), items });

  return <IconButton icon={EllipsisVertical} label="Diary menu" isBusy={syncNow.isPending} onPress={openMenu} />;
};

export default AgendaMenuButton;
