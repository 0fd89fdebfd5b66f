import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListRow from '../../components/ListRow';
import { formatCount } from '../../utils/text';
import { usePasskeys } from './usePasskeys';

const PasskeysRow = () => {
  const navigation = useNavigation();
  const { data: passkeys = [] } = usePasskeys();
  const subtitle = passkeys.length > 0 ? formatCount(passkeys.length, 'passkey') : 'Sign in without a code';
  return <ListRow icon={KeyRound} title="Passkeys" subtitle={subtitle} onPress={() => navigation.navigate('Passkeys')} />;
};

export default PasskeysRow;
