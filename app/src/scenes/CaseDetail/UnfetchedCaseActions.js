import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import { useOpenOverlay } from '../../state/overlays';
import CorrectCnrSheet from './CorrectCnrSheet';
import { useCaseDeletion } from './useCaseDeletion';

const UnfetchedCaseActions = ({ courtCase }) => {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const deletion = useCaseDeletion(courtCase);
  return (
    <Stack gap={8}>
      {courtCase.syncError !== 'not_found' && (
        <Button size="compact" icon={Globe} label="Check on eCourts" onPress={() => navigation.navigate('PortalRefresh', { caseId: courtCase.id })} />
      )}
      <Stack horizontal gap={8}>
        <Button fill size="compact" variant="soft" icon={Pencil} label="Correct CNR" onPress={() => openOverlay(CorrectCnrSheet, { courtCase })} />
        <Button fill size="compact" variant="dangerSoft" icon={Trash} label="Remove" onPress={deletion.mutate} />
      </Stack>
    </Stack>
  );
};

export default UnfetchedCaseActions;
