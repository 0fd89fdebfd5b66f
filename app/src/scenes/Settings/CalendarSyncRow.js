import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import styled from 'styled-components/native';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import ToggleSwitch from '../../components/ToggleSwitch';
import { refreshCalendar } from '../../services/reminders/reminders';
import { useDevice } from '../../state/device';
import { useAccount, useUpdateUser, useUser } from '../../state/session';
import { useAction } from '../../state/useAction';
import { usePermission } from '../../state/usePermission';
import { PermissionDeniedError } from '../../utils/PermissionDeniedError';

const CalendarSyncRow = () => {
  const account = useAccount();
  const { calendar, links } = useDevice();
  const { calendarSync } = useUser();
  const updateUser = useUpdateUser();
  const [hasPermission, reloadPermission] = usePermission(calendar.hasPermission);
  const openSettings = useAction(() => links.openSettings());

  const setCalendarSync = useAction(async (isEnabled) => {
    try {
      if (isEnabled) await calendar.requestPermission().finally(reloadPermission);
    } catch (error) {
      if (error instanceof PermissionDeniedError) return { isDenied: true };
      throw error;
    }
    await updateUser({ calendarSync: isEnabled });
    await refreshCalendar(account);
    return { isDenied: false };
  });

  // The setting belongs to the account and the permission to the phone, so a phone without it leaves the setting on for the others.
  const needsPermission = calendarSync && hasPermission === false;
  const isOn = calendarSync && !needsPermission;
  const description = isOn && setCalendarSync.isPending ? 'Adding your dates…' : 'One event for each next date';
  const isNoticeVisible = !hasPermission && setCalendarSync.data?.isDenied;

  return (
    <>
      <ListRow
        icon={CalendarCheck}
        title="Calendar sync"
        subtitle={needsPermission ? 'Needs access on this phone' : description}
        subtitleColor={needsPermission ? 'warning' : undefined}
        trailing={<ToggleSwitch label="Calendar sync" value={isOn} onChange={setCalendarSync.mutate} />}
      />
      {isNoticeVisible && (
        <Notice
          icon={CalendarOff}
          title="Calendar access is off."
          message="Allow it in your phone’s settings, then switch this on."
          onPress={() => openSettings.mutate()}
        />
      )}
    </>
  );
};

const Notice = styled(Banner)`
  margin: 0 8px 8px;
`;

export default CalendarSyncRow;
