import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import AddButton from '../../components/AddButton';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import SkeletonRows from '../../components/SkeletonRows';
import TabHeader from '../../components/TabHeader';
import { countCases } from '../../database/caseList';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { useToday } from '../../state/useToday';
import CaseFilters from './CaseFilters';
import CaseListBanners from './CaseListBanners';
import CaseListMenuButton from './CaseListMenuButton';
import CaseSearchBar from './CaseSearchBar';
import CaseSearchResults from './CaseSearchResults';
import FilteredCaseList from './FilteredCaseList';
import NoCases from './NoCases';
import OtherRoleBanner from './OtherRoleBanner';

const ROLE_OPTIONS = [
  { value: 'owner', label: 'Mine' },
  { value: 'advocate', label: 'Shared' },
];

const CaseListScreen = ({ navigation, route }) => {
  const today = useToday();
  const [role, setRole] = useState('owner');
  const [filter, setFilter] = useState('pending');
  const [query, setQuery] = useState('');
  const [field, setField] = useState('all');
  const { data: counts, error, refetch } = useDatabaseQuery(countCases, { role, today }, ['cases']);
  const hasNoCases = counts?.pending === 0 && counts.disposed === 0;
  const searchText = hasNoCases ? '' : query.trim();
  const otherRoleOption = ROLE_OPTIONS.find(({ value }) => value !== role);
  // A junior who only covers others' cases opens the app on an empty Mine.
  const isOtherRoleRelevant = searchText !== '' || (hasNoCases && role === 'owner');

  // A link to a filter of the user's own cases replaces whatever the list was showing.
  useEffect(() => {
    if (!route.params?.filter) return;
    setRole('owner');
    setFilter(route.params.filter);
    setQuery('');
  }, [route.params]);

  const header = (
    <TabHeader
      title="Cases"
      actions={
        <>
          <SegmentedControl label="Whose cases" surface="header" options={ROLE_OPTIONS} value={role} onChange={setRole} />
          <CaseListMenuButton />
        </>
      }>
      {!hasNoCases && <CaseSearchBar query={query} field={field} onChangeQuery={setQuery} onChangeField={setField} />}
    </TabHeader>
  );

  const renderContent = () => {
    if (error) return <ErrorState title="Your cases couldn’t be read" error={error} onRetry={refetch} />;
    if (!counts) return <SkeletonRows />;
    if (hasNoCases) return <NoCases role={role} />;
    if (searchText) return <CaseSearchResults role={role} query={searchText} field={field} onSearchAllFields={() => setField('all')} />;
    return (
      <>
        <CaseFilters filter={filter} counts={counts} onChange={setFilter} />
        <FilteredCaseList role={role} filter={filter} counts={counts} />
        {role === 'owner' && <AddButton label="Add case" onPress={() => navigation.navigate('AddCase')} />}
      </>
    );
  };

  return (
    <Screen header={header}>
      <Content>
        <CaseListBanners />
        {isOtherRoleRelevant && <OtherRoleBanner key={role} roleOption={otherRoleOption} query={searchText} field={field} onSelectRole={setRole} />}
        {renderContent()}
      </Content>
    </Screen>
  );
};

const Content = styled.View`
  flex: 1;
  padding-top: 8px;
`;

export default CaseListScreen;
