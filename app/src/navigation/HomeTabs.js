import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gavel from 'lucide-react-native/icons/gavel';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Settings from 'lucide-react-native/icons/settings';
import AgendaScreen from '../scenes/Agenda/AgendaScreen';
import CaseListScreen from '../scenes/Cases/CaseListScreen';
import CauseListsScreen from '../scenes/CauseLists/CauseListsScreen';
import JudgmentsScreen from '../scenes/Judgments/JudgmentsScreen';
import SettingsScreen from '../scenes/Settings/SettingsScreen';
import HomeTabBar from './HomeTabBar';
import { useNotificationNavigation } from './useNotificationNavigation';

const BottomTabs = createBottomTabNavigator();

const renderTabBar = (props) => <HomeTabBar {...props} />;

const HomeTabs = () => {
  useNotificationNavigation();
  return (
    <BottomTabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <BottomTabs.Screen name="Cases" component={CaseListScreen} options={{ title: 'Cases', icon: BriefcaseBusiness }} />
      <BottomTabs.Screen name="Agenda" component={AgendaScreen} options={{ title: 'Diary', icon: CalendarDays }} />
      <BottomTabs.Screen name="Judgments" component={JudgmentsScreen} options={{ title: 'Judgments', icon: Gavel }} />
      <BottomTabs.Screen name="CauseLists" component={CauseListsScreen} options={{ title: 'Cause lists', icon: ListOrdered }} />
      <BottomTabs.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings', icon: Settings }} />
    </BottomTabs.Navigator>
  );
};

export default HomeTabs;
