import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Card from '../../components/Card';
import { useToday } from '../../state/useToday';
import NextDateRow from '../NextDate/NextDateRow';
import ListedCaseSummary from './ListedCaseSummary';
import { getDateAfterHearing } from './listing';

/** A case on the diary day `date`. The children are further lines of its card. */
const AgendaRow = ({ courtCase, date, children }) => {
  const navigation = useNavigation();
  const today = useToday();
  const card = (
    <Card onPress={() => navigation.navigate('CaseDetail', { caseId: courtCase.id })}>
      <ListedCaseSummary courtCase={courtCase} date={date} />
      {children}
    </Card>
  );

  if (courtCase.status === 'disposed') return card;
  return (
    <NextDateRow courtCase={courtCase} nextDate={getDateAfterHearing(courtCase, date, today)}>
      {card}
    </NextDateRow>
  );
};

export default memo(AgendaRow);
