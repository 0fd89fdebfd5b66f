import Share2 from 'lucide-react-native/icons/share-2';
import { useDevice } from '../state/device';
import { useAction } from '../state/useAction';
import CompactHeader from './CompactHeader';
import IconButton from './IconButton';
import Screen from './Screen';

/** The screen around one file. Share is disabled until the file has a `path` on the phone. */
const FileFrame = ({ title, subtitle, path, mime, children }) => {
  const { shareSheet } = useDevice();
  const share = useAction(() => shareSheet.shareFile({ path, mime }));
  const shareButton = <IconButton icon={Share2} label="Share" disabled={!path} onPress={share.mutate} />;

  return <Screen header={<CompactHeader title={title} subtitle={subtitle} actions={shareButton} />}>{children}</Screen>;
};

export default FileFrame;
