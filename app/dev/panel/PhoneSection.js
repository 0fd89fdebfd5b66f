import { isDiskFullAtom } from '../fakes/disk';
import { isOfflineAtom } from '../fakes/network';
import { permissionAtoms } from '../fakes/permissions';
import PermissionSelect from './PermissionSelect';
import Section from './Section';
import Toggle from './Toggle';

const PhoneSection = () => (
  <Section title="Phone" isOpen>
    <Toggle label="Offline" atom={isOfflineAtom} />
    <Toggle label="Disk full" atom={isDiskFullAtom} />
    <PermissionSelect label="Notifications" atom={permissionAtoms.notifications} />
    <PermissionSelect label="Calendar" atom={permissionAtoms.calendar} />
    <PermissionSelect label="Camera" atom={permissionAtoms.camera} />
  </Section>
);

export default PhoneSection;
