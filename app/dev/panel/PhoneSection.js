import { isDiskFullAtom } from '../fakes/disk';
import { isOfflineAtom } from '../fakes/network';
import Section from './Section';
import Toggle from './Toggle';

const PhoneSection = () => (
  <Section title="Phone">
    <Toggle label="Offline" atom={isOfflineAtom} />
    <Toggle label="Disk full" atom={isDiskFullAtom} />
  </Section>
);

export default PhoneSection;
