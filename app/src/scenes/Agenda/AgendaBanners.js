import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import styled from 'styled-components/native';
import Banner from '../../components/Banner';
import SyncBanner from '../../components/SyncBanner';
import { countCases } from '../../database/caseList';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { useToday } from '../../state/useToday';
import { formatCount } from '../../utils/text';

const AgendaBanners = () => {
  const navigation = useNavigation();
  const today = useToday();
  const { data: counts } = useDatabaseQuery(countCases, { role: 'owner', today }, ['cases']);

  return (
    <Frame>
      <SyncBanner />
      {counts?.awaited > 0 && (
        <Banner
          icon={Clock}
          title={`${formatCount(counts.awaited, 'case is', 'cases are')} waiting for a next date`}
          onPress={() => navigation.navigate('Cases', { filter: 'awaited' })}
        />
      )}
    </Frame>
  );
};

const Frame = styled.View`
  gap: 4px;
  padding: 12px 12px 4px;
`;

export default AgendaBanners;
