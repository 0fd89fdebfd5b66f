import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import StackHeader from '../../components/StackHeader';
import { formatCaseNumber, formatShortCaseTitle } from '../../utils/caseText';
import { buildListSection } from '../../utils/listSections';

const DateCheckSummary = ({ outcomes }) => {
  const navigation = useNavigation();
  const updatedOutcomes = outcomes.filter(({ isUpdated }) => isUpdated);
  const awaitedOutcomes = outcomes.filter(({ isUpdated }) => !isUpdated);

  const renderRow = ({ courtCase, text, isUpdated }) => (
    <ListRow
      leading={isUpdated ? <IconTile icon={CalendarCheck} /> : <IconTile icon={Clock} tone="warning" />}
      title={formatCaseNumber(courtCase)}
      onPress={() => navigation.navigate('CaseDetail', { caseId: courtCase.id })}>
      <AppText variant="small" color="textMuted" numberOfLines={1}>
        {formatShortCaseTitle(courtCase)}
      </AppText>
      <AppText variant="smallBold" color={isUpdated ? 'primary' : 'warning'}>
        {text}
      </AppText>
    </ListRow>
  );

  return (
    <Screen header={<StackHeader title="Checked on eCourts" />}>
      <CardList
        items={[...buildListSection('Updated', updatedOutcomes, 'case'), ...buildListSection('Still awaited', awaitedOutcomes, 'case')]}
        renderRow={renderRow}
        topPadding={12}
      />
      <ScreenFooter gutter={12}>
        <Button fill label="Done" onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
};

export default DateCheckSummary;
