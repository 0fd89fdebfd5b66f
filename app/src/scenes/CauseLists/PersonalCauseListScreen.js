import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import DayStepper from './DayStepper';
import PersonalCauseList from './PersonalCauseList';

const PersonalCauseListScreen = ({ navigation, route }) => (
  <Screen header={<StackHeader title="Personal cause list" />}>
    <DayStepper date={route.params.date} onChange={(date) => navigation.setParams({ date })} />
    <PersonalCauseList date={route.params.date} />
  </Screen>
);

export default PersonalCauseListScreen;
