import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SectionHeading from '../../components/SectionHeading';
import TabHeader from '../../components/TabHeader';
import { useDevice } from '../../state/device';
import AutoSmsRow from './AutoSmsRow';
import CalendarSyncRow from './CalendarSyncRow';
import DeleteAccountRow from './DeleteAccountRow';
import DigestTimeRow from './DigestTimeRow';
import ImportRow from './ImportRow';
import PasskeysRow from './PasskeysRow';
import ProfileRow from './ProfileRow';
import SignOutRow from './SignOutRow';
import SyncRow from './SyncRow';

const SettingsScreen = () => {
  const { config } = useDevice();
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScrollBody layout="list">
        <ProfileRow />
        <SectionHeading title="Reminders" />
        <RowGroup>
          <DigestTimeRow />
          <CalendarSyncRow />
          <AutoSmsRow />
        </RowGroup>
        <SectionHeading title="Account" />
        <RowGroup>
          <PasskeysRow />
          <SyncRow />
          <ImportRow />
        </RowGroup>
        <ExitGroup>
          <RowGroup>
            <SignOutRow />
            <DeleteAccountRow />
          </RowGroup>
          <AppText variant="small" color="textMuted" align="center">
            Peshi {config.appVersion}
          </AppText>
        </ExitGroup>
      </ScrollBody>
    </Screen>
  );
};

const ExitGroup = styled.View`
  gap: 12px;
  margin-top: 8px;
`;

export default SettingsScreen;
