import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'styled-components/native';
import OverlayHost from '../components/OverlayHost';
import MoveDayScreen from '../scenes/Agenda/MoveDayScreen';
import CaseDetailScreen from '../scenes/CaseDetail/CaseDetailScreen';
import CaseFieldsScreen from '../scenes/CaseDetail/CaseFieldsScreen';
import AddManualCaseScreen from '../scenes/CaseEdit/AddManualCaseScreen';
import EditCaseScreen from '../scenes/CaseEdit/EditCaseScreen';
import LinkCnrScreen from '../scenes/CaseEdit/LinkCnrScreen';
import AddCaseScreen from '../scenes/Cases/AddCaseScreen';
import CourtCauseListScreen from '../scenes/CauseLists/CourtCauseListScreen';
import CourtPickerScreen from '../scenes/CauseLists/CourtPickerScreen';
import PersonalCauseListScreen from '../scenes/CauseLists/PersonalCauseListScreen';
import ClientEditScreen from '../scenes/Clients/ClientEditScreen';
import ExportScreen from '../scenes/Export/ExportScreen';
import AttachmentScreen from '../scenes/Files/AttachmentScreen';
import HearingNoteScreen from '../scenes/Hearings/HearingNoteScreen';
import ImportScreen from '../scenes/Import/ImportScreen';
import JudgmentPdfScreen from '../scenes/Judgments/JudgmentPdfScreen';
import PortalBusinessScreen from '../scenes/Portal/PortalBusinessScreen';
import PortalCauseListScreen from '../scenes/Portal/PortalCauseListScreen';
import PortalDateCheckScreen from '../scenes/Portal/PortalDateCheckScreen';
import PortalJudgmentScreen from '../scenes/Portal/PortalJudgmentScreen';
import PortalPreviewScreen from '../scenes/Portal/PortalPreviewScreen';
import PortalRefreshScreen from '../scenes/Portal/PortalRefreshScreen';
import DeleteAccountScreen from '../scenes/Settings/DeleteAccountScreen';
import PasskeysScreen from '../scenes/Settings/PasskeysScreen';
import SyncScreen from '../scenes/Settings/SyncScreen';
import HomeTabs from './HomeTabs';

const RootStack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const buildNavigationTheme = ({ isDark, colors }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.divider,
    notification: colors.accent,
  },
});

const RootNavigator = () => {
  const theme = useTheme();
  return (
    <NavigationContainer theme={buildNavigationTheme(theme)}>
      <OverlayHost>
        <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
          <RootStack.Screen name="Home" component={HomeTabs} />
          <RootStack.Screen name="AddCase" component={AddCaseScreen} />
          <RootStack.Screen name="CaseDetail" component={CaseDetailScreen} />
          <RootStack.Screen name="CaseFields" component={CaseFieldsScreen} />
          <RootStack.Screen name="Attachment" component={AttachmentScreen} />
          <RootStack.Screen name="JudgmentPdf" component={JudgmentPdfScreen} />
          <RootStack.Screen name="PersonalCauseList" component={PersonalCauseListScreen} />
          <RootStack.Screen name="CourtPicker" component={CourtPickerScreen} />
          <RootStack.Screen name="CourtCauseList" component={CourtCauseListScreen} />
          <RootStack.Screen name="Export" component={ExportScreen} />
          <RootStack.Screen name="Import" component={ImportScreen} />
          <RootStack.Screen name="HearingNote" component={HearingNoteScreen} />
          <RootStack.Screen name="PortalBusiness" component={PortalBusinessScreen} />
          <RootStack.Screen name="PortalCauseList" component={PortalCauseListScreen} />
          <RootStack.Screen name="PortalDateCheck" component={PortalDateCheckScreen} />
          <RootStack.Screen name="PortalJudgment" component={PortalJudgmentScreen} />
          <RootStack.Screen name="PortalPreview" component={PortalPreviewScreen} />
          <RootStack.Screen name="PortalRefresh" component={PortalRefreshScreen} />
          <RootStack.Screen name="AddManualCase" component={AddManualCaseScreen} />
          <RootStack.Screen name="EditCase" component={EditCaseScreen} />
          <RootStack.Screen name="LinkCnr" component={LinkCnrScreen} />
          <RootStack.Screen name="ClientEdit" component={ClientEditScreen} />
          <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
          <RootStack.Screen name="Sync" component={SyncScreen} />
          <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <RootStack.Screen name="MoveDay" component={MoveDayScreen} />
        </RootStack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
};

export default RootNavigator;
