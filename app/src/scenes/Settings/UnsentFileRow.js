import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { formatCaseNumber } from '../../utils/caseText';
import { joinParts } from '../../utils/text';

const STATE_LABELS = { queued: 'Waiting to upload', failed: 'Upload failed', deleted: 'Deleted on this phone' };

const UnsentFileRow = ({ file: { name, state, courtCase } }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={Paperclip} tone={state === 'failed' ? 'accent' : 'warning'} />}
      title={name}
      subtitle={joinParts([formatCaseNumber(courtCase), STATE_LABELS[state]])}
      onPress={() => navigation.navigate('CaseDetail', { caseId: courtCase.id, screen: 'Files' })}
    />
  );
};

export default UnsentFileRow;
