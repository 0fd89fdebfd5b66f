import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Button from '../../components/Button';
import ScreenFooter from '../../components/ScreenFooter';
import { useConfirm } from '../../components/useConfirm';
import { addAttachment } from '../../services/attachments';
import { useDevice } from '../../state/device';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import { PermissionDeniedError } from '../../utils/PermissionDeniedError';

const CAMERA_DENIED_QUESTION = {
  title: 'Peshi can’t use the camera',
  message: 'Allow the camera in your phone’s settings, or pick a photo that you have already taken.',
  confirmLabel: 'Open settings',
  variant: 'filled',
};

const AddFileButtons = ({ caseId }) => {
  const account = useAccount();
  const { camera, documentPicker, links } = useDevice();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  const addFile = async (source) => {
    if (!source) return;
    await addAttachment(account, { caseId, source });
    showToast('File added.');
  };

  const addPhoto = useAction(async () => {
    try {
      await addFile(await camera.takePhoto());
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) throw error;
      if (await requestConfirmation(CAMERA_DENIED_QUESTION)) await links.openSettings();
    }
  });
  const addDocument = useAction(async () => addFile(await documentPicker.pick()));

  return (
    <ScreenFooter gutter={12}>
      <Button label="Take photo" icon={Camera} variant="soft" fill isBusy={addPhoto.isPending} onPress={addPhoto.mutate} />
      <Button label="Pick a file" icon={Paperclip} fill isBusy={addDocument.isPending} onPress={addDocument.mutate} />
    </ScreenFooter>
  );
};

export default AddFileButtons;
