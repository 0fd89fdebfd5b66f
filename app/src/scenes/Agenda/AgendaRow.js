import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import styled from 'styled-components/native';
import Card from '../../components/Card';
import { useToday } from '../../state/useToday';
import NextDateTile from '../NextDate/NextDateTile';
import ListedCaseSummary from './ListedCaseSummary';
import { getDateAfterHearing } from './listing';

/** A case on the diary day `date`. The children are further lines of its card. */
const AgendaRow = ({ courtCase, date, children }) => {
  const navigation = useNavigation();
  const today = useToday();

  // The two buttons are siblings, since a screen reader cannot reach one inside the other.
  return (
    <Surface>
      <CaseButton onPress={() => navigation.navigate('CaseDetail', { caseId: courtCase.id })}>
        <ListedCaseSummary courtCase={courtCase} date={date} />
        {children}
      </CaseButton>
      {courtCase.status === 'pending' && <NextDateTile courtCase={courtCase} nextDate={getDateAfterHearing(courtCase, date, today)} />}
    </Surface>
  );
};

const Surface = styled(Card)`
  flex-direction: row;
  padding: 0;
`;

const CaseButton = styled(Card)`
  flex: 1;
`;

export default memo(AgendaRow);
