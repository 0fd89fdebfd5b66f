import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ListRow from '../../components/ListRow';

const ImportRow = () => {
  const navigation = useNavigation();
  return <ListRow icon={Download} title="Import cases" onPress={() => navigation.navigate('Import')} />;
};

export default ImportRow;
