import Paperclip from 'lucide-react-native/icons/paperclip';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import SkeletonRows from '../../components/SkeletonRows';
import Stack from '../../components/Stack';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { ATTACHMENT_TABLES, listCaseAttachments } from '../../database/attachments';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import AddFileButtons from './AddFileButtons';
import AttachmentRow from './AttachmentRow';

const FilesTab = ({ courtCase }) => {
  const refreshControl = usePullToRefresh();
  const { data: attachments, error, refetch } = useDatabaseQuery(listCaseAttachments, { caseId: courtCase.id }, ATTACHMENT_TABLES);
  const isOwner = courtCase.role === 'owner';

  const renderRow = (attachment) => <AttachmentRow key={attachment.id} attachment={attachment} isOwner={isOwner} />;

  const renderList = () => {
    if (error) return <ErrorState title="The files couldn’t be read" error={error} onRetry={refetch} />;
    if (!attachments) return <SkeletonRows />;
    if (attachments.length === 0) {
      const message = isOwner
        ? 'Keep the plaint, deeds and photos of the order sheet with the case, up to 25 MB each.'
        : `Files that ${courtCase.ownerName} adds appear here.`;
      return <EmptyState icon={Paperclip} title="No files yet" message={message} refreshControl={refreshControl} />;
    }
    return <CardList items={attachments} renderRow={renderRow} topPadding={12} refreshControl={refreshControl} />;
  };

  return (
    <>
      <Stack fill>{renderList()}</Stack>
      {isOwner && <AddFileButtons caseId={courtCase.id} />}
    </>
  );
};

export default FilesTab;
