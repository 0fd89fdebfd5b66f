import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import ListRow from '../../components/ListRow';

const DeleteAccountRow = () => {
  const navigation = useNavigation();
  return <ListRow icon={Trash} title="Delete account" isDestructive trailing={null} onPress={() => navigation.navigate('DeleteAccount')} />;
};

export default DeleteAccountRow;
