import { keepPreviousData, useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import styled from 'styled-components/native';
import IconTile from '../../components/IconTile';
import { loadThumbnailUri } from '../../services/attachments';
import { useAccount } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { isImageMime } from '../../utils/fileTypes';

/** The server's thumbnail of an image, or an icon while the phone does not have one. */
const AttachmentThumbnail = ({ attachment }) => {
  const account = useAccount();
  const { isOnline } = useSyncStatus();
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', attachment.thumbnailKey, isOnline],
    queryFn: () => loadThumbnailUri(account, attachment),
    enabled: Boolean(attachment.thumbnailKey),
    placeholderData: keepPreviousData,
  });

  if (uri) return <Thumbnail testID="attachment-thumbnail" aria-hidden source={{ uri }} />;
  return <IconTile icon={isImageMime(attachment.mime) ? ImageIcon : FileText} />;
};

const Thumbnail = styled.Image`
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export default AttachmentThumbnail;
