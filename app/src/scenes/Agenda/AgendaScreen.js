import Undo2 from 'lucide-react-native/icons/undo-2';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useToday } from '../../state/useToday';
import AgendaBanners from './AgendaBanners';
import AgendaDay from './AgendaDay';
import AgendaHeader from './AgendaHeader';

const AgendaScreen = ({ navigation, route }) => {
  const today = useToday();
  const date = route.params?.date ?? today;
  // Today is stored as no date, so that a diary left open on it follows midnight.
  const selectDate = (newDate) => navigation.setParams({ date: newDate === today ? undefined : newDate });

  return (
    <Screen header={<AgendaHeader date={date} onSelectDate={selectDate} />}>
      <AgendaBanners />
      <AgendaDay date={date} />
      {date !== today && <TodayButton label="Today" size="pill" icon={Undo2} onPress={() => selectDate(today)} />}
    </Screen>
  );
};

const TodayButton = styled(Button)`
  position: absolute;
  bottom: 12px;
  align-self: center;
`;

export default AgendaScreen;
