import ExternalLink from 'lucide-react-native/icons/external-link';
import Button from '../../components/Button';
import DownloadState from '../../components/DownloadState';
import EmptyState from '../../components/EmptyState';
import FileFrame from '../../components/FileFrame';
import PdfReader from '../../components/PdfReader';
import { loadAttachment } from '../../services/attachments';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useLocalFile } from '../../state/useLocalFile';
import { formatFileSize } from '../../utils/fileSize';
import { isImageMime, PDF_MIME } from '../../utils/fileTypes';
import ImageViewer from './ImageViewer';

const AttachmentViewer = ({ attachment }) => {
  const { id, name, mime, sizeBytes } = attachment;
  const account = useAccount();
  const showToast = useToast();
  const file = useLocalFile(id, (transferOptions) => loadAttachment(account, attachment, transferOptions));

  const openInAnotherApp = () =>
    account.device.files.open(file.path, mime).catch(() => showToast('No app on this phone opens this kind of file.', { isError: true }));

  const fallback = (
    <EmptyState icon={ExternalLink} title="Peshi can’t show this file" message="It is saved on this phone.">
      <Button label="Open in another app" onPress={openInAnotherApp} />
    </EmptyState>
  );

  const renderContent = () => {
    if (!file.path) return <DownloadState file={file} />;
    if (mime === PDF_MIME) return <PdfReader path={file.path} fallback={fallback} />;
    if (isImageMime(mime)) return <ImageViewer path={file.path} name={name} fallback={fallback} />;
    return fallback;
  };

  return (
    <FileFrame title={name} subtitle={formatFileSize(sizeBytes)} path={file.path} mime={mime}>
      {renderContent()}
    </FileFrame>
  );
};

export default AttachmentViewer;
