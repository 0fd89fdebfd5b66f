import { postSignOut } from '../../src/api/auth';
import { createApiClient } from '../../src/api/client';
import { loadSession } from '../../src/services/session';
import { device } from '../fakes/device';
import { isDiskFullAtom } from '../fakes/disk';
import { isOfflineAtom } from '../fakes/network';
import { permissionAtoms } from '../fakes/permissions';
import ActionForm from './ActionForm';
import PermissionSelect from './PermissionSelect';
import Section from './Section';
import Toggle from './Toggle';

const revokeToken = async () => {
  const session = await loadSession(device);
  if (!session) throw new Error('Nobody is signed in.');
  await postSignOut(createApiClient({ apiUrl: device.config.apiUrl, token: session.token }));
};

const PhoneSection = () => (
  <Section title="Phone" isOpen hint="Reload the page to restart the app. A private window is a second phone.">
    <Toggle label="Offline" atom={isOfflineAtom} />
    <Toggle label="Disk full" atom={isDiskFullAtom} />
    <PermissionSelect label="Notifications" atom={permissionAtoms.notifications} />
    <PermissionSelect label="Calendar" atom={permissionAtoms.calendar} />
    <PermissionSelect label="Camera" atom={permissionAtoms.camera} />
    <ActionForm actions={{ 'End its session on the server': revokeToken }} />
  </Section>
);

export default PhoneSection;
