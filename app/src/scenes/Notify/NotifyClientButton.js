import Send from 'lucide-react-native/icons/send';
import Button from '../../components/Button';
import { useNotifyClient } from './useNotifyClient';

const NotifyClientButton = ({ courtCase }) => {
  const notifyClient = useNotifyClient(courtCase);
  return <Button label="Notify client" icon={Send} variant="soft" size="compact" fill onPress={notifyClient} />;
};

export default NotifyClientButton;
