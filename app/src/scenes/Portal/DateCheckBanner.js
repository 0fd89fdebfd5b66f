import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import styled from 'styled-components/native';
import Banner from '../../components/Banner';
import { listCases } from '../../database/caseList';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { useToday } from '../../state/useToday';
import { formatCount } from '../../utils/text';

/** Starts the check of the user's own cases that await a date and have a CNR. */
const DateCheckBanner = () => {
  const navigation = useNavigation();
  const today = useToday();
  const { data: awaitedCases = [] } = useDatabaseQuery(listCases, { role: 'owner', filter: 'awaited', today }, ['cases']);
  const cases = awaitedCases.filter(({ cnr }) => cnr);

  if (cases.length === 0) return null;
  return (
    <Notice
      icon={Globe}
      tone="primary"
      title="Check on eCourts."
      message={`${formatCount(cases.length, 'case')}, one CAPTCHA each.`}
      onPress={() => navigation.navigate('PortalDateCheck', { cases })}
    />
  );
};

const Notice = styled(Banner)`
  margin: 4px 0;
`;

export default DateCheckBanner;
