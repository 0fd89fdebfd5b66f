import Archive from 'lucide-react-native/icons/archive';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import FileFrame from '../../components/FileFrame';
import { ATTACHMENT_TABLES, findAttachment } from '../../database/attachments';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import AttachmentViewer from './AttachmentViewer';

const AttachmentScreen = ({ route }) => {
  const { data: attachment, error, refetch } = useDatabaseQuery(findAttachment, route.params, ATTACHMENT_TABLES);

  if (attachment) return <AttachmentViewer key={attachment.id} attachment={attachment} />;
  return (
    <FileFrame title="File">
      {error && <ErrorState title="This file couldn’t be read" error={error} onRetry={refetch} />}
      {!error && attachment === null && (
        <EmptyState icon={Archive} title="This file is no longer here" message="It was deleted, or its case is no longer shared with you." />
      )}
    </FileFrame>
  );
};

export default AttachmentScreen;
