import { useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Sheet from '../../components/Sheet';
import SkeletonRows from '../../components/SkeletonRows';
import { useAccount } from '../../state/session';
import DirectoryOptions from './DirectoryOptions';
import { isSourceFailure } from './sourceFailure';

/** Lists the options of one directory `level` under `selection`, and closes with the chosen one. */
const DirectorySheet = ({ level, selection, onOpenPortal, onClose }) => {
  const account = useAccount();
  const directory = useQuery({ queryKey: ['directory', level.name, selection], queryFn: () => level.listOptions(account, selection) });

  const openPortal = () => {
    onClose();
    onOpenPortal();
  };

  return (
    <Sheet title={level.label} onClose={onClose}>
      <Content>
        {directory.isFetching && <SkeletonRows rowCount={4} gutter={0} />}
        {directory.isSuccess && <DirectoryOptions options={directory.data} onSelect={onClose} />}
        <ErrorBanner error={directory.error} onRetry={directory.refetch} />
        {directory.isError && isSourceFailure(directory.error) && <Button label="Open on eCourts" icon={Globe} variant="soft" onPress={openPortal} />}
      </Content>
    </Sheet>
  );
};

// The minimum height keeps the sheet from jumping as the options load and are filtered.
const Content = styled.View`
  gap: 12px;
  min-height: 380px;
`;

export default DirectorySheet;
