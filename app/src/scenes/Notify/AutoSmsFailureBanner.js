import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Banner from '../../components/Banner';
import { useToday } from '../../state/useToday';
import { listUnnotifiedClients } from '../../utils/autoSms';
import { getUpcomingDate } from '../../utils/effectiveNextHearing';
import { useNotifyClient } from './useNotifyClient';

const AutoSmsFailureBanner = ({ courtCase }) => {
  const today = useToday();
  const notifyClient = useNotifyClient(courtCase);
  const names = listUnnotifiedClients(courtCase).map(({ name }) => name);

  if (names.length === 0 || !getUpcomingDate(courtCase, today)) return null;
  return (
    <Banner icon={TriangleAlert} tone="accent" title="Automated SMS failed." message={`Tell ${names.join(', ')} the date.`} onPress={notifyClient} />
  );
};

export default AutoSmsFailureBanner;
