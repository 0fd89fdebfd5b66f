import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import Banner from '../../components/Banner';
import { hasCases } from '../../database/caseList';
import { refreshReminders } from '../../services/reminders/reminders';
import { useDevice } from '../../state/device';
import { useAccount } from '../../state/session';
import { useAction } from '../../state/useAction';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { usePermission } from '../../state/usePermission';

/** Asks for the notification permission once the diary has a case, and shows a banner while it is denied. */
const NotificationPermissionBanner = ({ style }) => {
  const account = useAccount();
  const { links, pushGateway } = useDevice();
  const [permission, reloadPermission] = usePermission(pushGateway.permission);
  const { data: hasSavedCase } = useDatabaseQuery(hasCases, {}, ['cases']);
  const openSettings = useAction(() => links.openSettings());
  const shouldAsk = permission === 'undetermined' && hasSavedCase;

  useEffect(() => {
    if (shouldAsk) pushGateway.register().then(() => Promise.all([reloadPermission(), refreshReminders(account)]), console.warn);
  }, [shouldAsk, pushGateway, reloadPermission, account]);

  if (permission !== 'denied') return null;
  return (
    <Banner
      icon={BellOff}
      title="Notifications are off."
      message="You won’t be told when a date changes."
      actionLabel="Turn on"
      onPress={() => openSettings.mutate()}
      style={style}
    />
  );
};

export default NotificationPermissionBanner;
