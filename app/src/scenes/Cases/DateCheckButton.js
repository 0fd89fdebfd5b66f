import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import { listCases } from '../../database/caseList';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { useToday } from '../../state/useToday';

/** Starts the check of the user's own cases that await a date and have a CNR. */
const DateCheckButton = () => {
  const navigation = useNavigation();
  const today = useToday();
  const { data: awaitedCases = [] } = useDatabaseQuery(listCases, { role: 'owner', filter: 'awaited', today }, ['cases']);
  const cases = awaitedCases.filter(({ cnr }) => cnr);

  if (cases.length === 0) return null;
  return (
    <SpacedButton
      label="Check on eCourts"
      icon={Globe}
      size="compact"
      variant="soft"
      onPress={() => navigation.navigate('PortalDateCheck', { cases })}
    />
  );
};

const SpacedButton = styled(Button)`
  margin: 4px 0;
`;

export default DateCheckButton;
