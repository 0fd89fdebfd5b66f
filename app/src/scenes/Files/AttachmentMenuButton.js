import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import { loadAttachment } from '../../services/attachments';
import { useOpenOverlay } from '../../state/overlays';
import { useAccount } from '../../state/session';
import { useAction } from '../../state/useAction';
import { formatFileSize } from '../../utils/fileSize';
import { useAttachmentDeletion } from './useAttachmentDeletion';

const DELETE_QUESTION = { title: 'Delete this file?', confirmLabel: 'Delete file' };

const AttachmentMenuButton = ({ attachment, isOwner }) => {
  const { name, mime, sizeBytes } = attachment;
  const account = useAccount();
  const openOverlay = useOpenOverlay();
  const deletion = useAttachmentDeletion(attachment, DELETE_QUESTION);
  const share = useAction(async () => account.device.shareSheet.shareFile({ path: await loadAttachment(account, attachment), mime }));

  const items = [
    { label: 'Share', icon: Share2, onPress: share.mutate },
    isOwner && { label: 'Delete', icon: Trash, isDestructive: true, onPress: deletion.mutate },
  ];

  return (
    <IconButton
      icon={EllipsisVertical}
      label={`Options for ${name}`}
      color="textMuted"
      isBusy={share.isPending}
      onPress={() => openOverlay(MenuSheet, { title: name, subtitle: formatFileSize(sizeBytes), items })}
    />
  );
};

export default AttachmentMenuButton;
