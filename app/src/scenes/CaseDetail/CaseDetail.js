import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useState } from 'react';
import Screen from '../../components/Screen';
import ClientsTab from '../Clients/ClientsTab';
import FilesTab from '../Files/FilesTab';
import HearingsTab from '../Hearings/HearingsTab';
import JudgmentsTab from '../Judgments/JudgmentsTab';
import ShareTab from '../Sharing/ShareTab';
import CaseHeader from './CaseHeader';
import CaseTabBar from './CaseTabBar';
import NextDateCard from './NextDateCard';
import { useDateChangeAcknowledgement } from './useDateChangeAcknowledgement';

const CaseTabs = createMaterialTopTabNavigator();

const renderTabBar = (props) => <CaseTabBar {...props} />;

const CaseDetail = ({ courtCase, initialTabName = 'Hearings' }) => {
  const [tabName, setTabName] = useState(initialTabName);
  const [isHistoryScrolled, setIsHistoryScrolled] = useState(false);
  const hadBadge = useDateChangeAcknowledgement(courtCase);

  const isExpanded = tabName === 'Hearings' && !isHistoryScrolled;
  return (
    <Screen header={<CaseHeader courtCase={courtCase} isExpanded={isExpanded} />}>
      {isExpanded && <NextDateCard courtCase={courtCase} hadBadge={hadBadge || courtCase.dateChanged} />}
      <CaseTabs.Navigator
        tabBar={renderTabBar}
        backBehavior="none"
        screenOptions={{ lazy: true }}
        screenListeners={({ route }) => ({ focus: () => setTabName(route.name) })}>
        <CaseTabs.Screen name="Hearings">{() => <HearingsTab courtCase={courtCase} onScrolledChange={setIsHistoryScrolled} />}</CaseTabs.Screen>
        <CaseTabs.Screen name="Judgments">{() => <JudgmentsTab courtCase={courtCase} />}</CaseTabs.Screen>
        {courtCase.role === 'owner' && <CaseTabs.Screen name="Clients">{() => <ClientsTab courtCase={courtCase} />}</CaseTabs.Screen>}
        <CaseTabs.Screen name="Files">{() => <FilesTab courtCase={courtCase} />}</CaseTabs.Screen>
        {courtCase.role === 'owner' && <CaseTabs.Screen name="Share">{() => <ShareTab courtCase={courtCase} />}</CaseTabs.Screen>}
      </CaseTabs.Navigator>
    </Screen>
  );
};

export default CaseDetail;
