import { useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import CompactHeader from '../../components/CompactHeader';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import SkeletonRows from '../../components/SkeletonRows';
import { fetchCourtCauseList, readPortalCauseList } from '../../services/courtCauseList';
import { useAccount } from '../../state/session';
import { formatDate } from '../../utils/dates';
import CourtCauseList from './CourtCauseList';
import DayStepper from './DayStepper';
import KindControl from './KindControl';
import { isSourceFailure } from './sourceFailure';

/** `route.params` is `{ selection, date }` for a court of the directory, or `{ pageHtml }` for a page of the portal. */
const CourtCauseListScreen = ({ navigation, route }) => {
  const account = useAccount();
  const { selection, date, pageHtml } = route.params;
  // `route.key` stands for `pageHtml`, which is too large to hash on every render.
  const {
    data: causeList,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['courtCauseList', route.key, selection, date],
    queryFn: () => (selection ? fetchCourtCauseList(account, { selection, date }) : readPortalCauseList(account, { pageHtml })),
  });

  const header = selection ? (
    <>
      <CompactHeader title={selection.court.name} subtitle={selection.establishment.name} />
      <HeaderControls>
        <KindControl surface="header" value={selection.kind} onChange={(kind) => navigation.setParams({ selection: { ...selection, kind } })} />
      </HeaderControls>
    </>
  ) : (
    <CompactHeader title={causeList?.court || 'Court cause list'} subtitle={causeList?.date && formatDate(causeList.date)} />
  );

  const renderContent = () => {
    if (isFetching) return <SkeletonRows />;
    if (!error) return <CourtCauseList causeList={causeList} onCheckAgain={selection && refetch} />;
    return (
      <ErrorState title="The cause list didn’t load" error={error} onRetry={refetch}>
        {isSourceFailure(error) && (
          <Button label="Open on eCourts" icon={Globe} variant="text" onPress={() => navigation.replace('PortalCauseList')} />
        )}
      </ErrorState>
    );
  };

  return (
    <Screen header={header}>
      {selection ? <DayStepper date={date} onChange={(chosenDate) => navigation.setParams({ date: chosenDate })} /> : <TopSpacer />}
      {renderContent()}
    </Screen>
  );
};

const HeaderControls = styled.View`
  padding: 0 16px 12px;
`;

const TopSpacer = styled.View`
  height: 8px;
`;

export default CourtCauseListScreen;
