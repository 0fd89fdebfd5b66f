import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScrollBody from '../../components/ScrollBody';
import ClientCard from './ClientCard';

const ClientsTab = ({ courtCase }) => {
  const navigation = useNavigation();
  const openEditor = (clientId) => navigation.navigate('ClientEdit', { caseId: courtCase.id, clientId });

  if (courtCase.clients.length === 0) {
    return (
      <EmptyState icon={Users} title="No clients yet" message="Add a client to call them from here and tell them each next date.">
        <Button label="Add client" icon={UserPlus} onPress={openEditor} />
      </EmptyState>
    );
  }
  return (
    <ScrollBody layout="list">
      {courtCase.clients.map((client) => (
        <ClientCard key={client.id} client={client} onEdit={() => openEditor(client.id)} />
      ))}
      <Button label="Add client" icon={UserPlus} variant="soft" onPress={openEditor} />
    </ScrollBody>
  );
};

export default ClientsTab;
