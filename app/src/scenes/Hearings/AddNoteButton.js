import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import LinkButton from '../../components/LinkButton';
import { formatDate } from '../../utils/dates';

const AddNoteButton = ({ caseId, hearingDate, label = 'Add note', style }) => {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('HearingNote', { caseId, hearingDate });
  return <LinkButton icon={Plus} label={label} aria-label={`${label}, ${formatDate(hearingDate)}`} style={style} onPress={openEditor} />;
};

export default AddNoteButton;
