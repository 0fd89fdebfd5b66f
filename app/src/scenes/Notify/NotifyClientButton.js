import Send from 'lucide-react-native/icons/send';
import Button from '../../components/Button';
import { useRequireName } from '../../components/useRequireName';
import { useOpenOverlay } from '../../state/overlays';
import NotifyClientSheet from './NotifyClientSheet';

const NotifyClientButton = ({ courtCase }) => {
  const openOverlay = useOpenOverlay();
  const requireName = useRequireName();

  const openSheet = async () => {
    if (await requireName()) openOverlay(NotifyClientSheet, { initialCase: courtCase });
  };

  return <Button label="Notify client" icon={Send} variant="soft" size="compact" fill onPress={openSheet} />;
};

export default NotifyClientButton;
