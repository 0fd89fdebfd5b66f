import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import ListRow from '../../components/ListRow';
import { useSyncStatus } from '../../state/syncStatus';
import { useToday } from '../../state/useToday';
import { summarizeSync } from './syncSummary';

const SyncRow = () => {
  const navigation = useNavigation();
  const { text, color } = summarizeSync(useSyncStatus(), useToday());
  return <ListRow icon={CloudCheck} title="Sync" subtitle={text} subtitleColor={color} onPress={() => navigation.navigate('Sync')} />;
};

export default SyncRow;
