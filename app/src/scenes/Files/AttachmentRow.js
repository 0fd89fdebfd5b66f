import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import { retryUpload } from '../../services/attachments';
import { useAccount } from '../../state/session';
import { useAction } from '../../state/useAction';
import { useUploadProgress } from '../../state/useUploadProgress';
import { formatShortDate, getCourtDate } from '../../utils/dates';
import { formatFileSize, formatTransferredSize } from '../../utils/fileSize';
import { joinParts } from '../../utils/text';
import AttachmentMenuButton from './AttachmentMenuButton';
import AttachmentThumbnail from './AttachmentThumbnail';
import { useAttachmentDeletion } from './useAttachmentDeletion';

const CANCEL_QUESTION = { title: 'Cancel this upload?', confirmLabel: 'Cancel upload', cancelLabel: 'Keep uploading' };

const formatStatus = ({ sizeBytes, createdAt, rejection, isOnPhone }, uploadState, progress) => {
  if (uploadState === 'uploading') return `Uploading · ${formatTransferredSize(progress, sizeBytes)}`;
  if (uploadState === 'queued') return `Waiting to upload · ${formatFileSize(sizeBytes)}`;
  if (uploadState === 'failed') return `Upload failed. ${rejection ?? 'Still on this phone.'}`;
  return joinParts([formatFileSize(sizeBytes), formatShortDate(getCourtDate(createdAt)), isOnPhone && 'On this phone']);
};

const renderLeading = (attachment, uploadState) => {
  if (uploadState === 'queued') return <IconTile icon={Clock} tone="warning" />;
  if (uploadState === 'failed') return <IconTile icon={TriangleAlert} tone="accent" />;
  return <AttachmentThumbnail attachment={attachment} />;
};

const AttachmentRow = ({ attachment, isOwner }) => {
  const { id: attachmentId, caseId, name } = attachment;
  const navigation = useNavigation();
  const account = useAccount();
  const progress = useUploadProgress(attachmentId);
  const retry = useAction(() => retryUpload(account, { attachmentId }));
  const cancellation = useAttachmentDeletion(attachment, CANCEL_QUESTION);
  const isUploading = progress !== null;
  const uploadState = isUploading ? 'uploading' : attachment.uploadState;

  const actions = (
    <Actions>
      {uploadState === 'failed' && <Button label="Retry" variant="soft" size="pill" onPress={retry.mutate} />}
      {isUploading ? (
        <IconButton icon={X} label={`Cancel upload of ${name}`} color="textMuted" onPress={cancellation.mutate} />
      ) : (
        <AttachmentMenuButton attachment={attachment} isOwner={isOwner} />
      )}
    </Actions>
  );

  return (
    <ListRow
      leading={renderLeading(attachment, uploadState)}
      title={name}
      subtitle={formatStatus(attachment, uploadState, progress)}
      subtitleColor={uploadState === 'failed' ? 'accent' : 'textMuted'}
      trailing={actions}
      onPress={() => navigation.navigate('Attachment', { caseId, attachmentId })}>
      {isUploading && (
        <ProgressLine>
          <ProgressBar label={`Uploading ${name}`} progress={progress} />
        </ProgressLine>
      )}
    </ListRow>
  );
};

const Actions = styled.View`
  flex-direction: row;
  margin: 0 -10px 0 -4px;
`;

const ProgressLine = styled.View`
  padding-top: 6px;
`;

export default AttachmentRow;
