import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import MessageComposer from './MessageComposer';
import { useLiveCase } from './useLiveCase';

const NotifyClientSheet = ({ initialCase, onClose }) => {
  const navigation = useNavigation();
  const courtCase = useLiveCase(initialCase);

  const openClientEditor = (clientId) => {
    onClose();
    navigation.navigate('ClientEdit', { caseId: courtCase.id, clientId });
  };

  if (courtCase.clients.length > 0) return <MessageComposer courtCase={courtCase} onEditClient={openClientEditor} onClose={onClose} />;
  return (
    <Sheet title="Notify client" footer={<Button label="Add client" icon={UserPlus} onPress={openClientEditor} />} onClose={onClose}>
      <AppText color="textMuted">
        This case has no client yet. Add a name and mobile, and you can send the next date by SMS, email or WhatsApp.
      </AppText>
    </Sheet>
  );
};

export default NotifyClientSheet;
