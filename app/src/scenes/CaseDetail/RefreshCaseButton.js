import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import IconButton from '../../components/IconButton';
import { useCaseRefresh } from '../../components/useCaseRefresh';

const RefreshCaseButton = ({ courtCase }) => {
  const refresh = useCaseRefresh(courtCase);
  return <IconButton icon={RefreshCw} label="Refresh" isBusy={refresh.isPending} onPress={refresh.mutate} />;
};

export default RefreshCaseButton;
