import SearchIcon from 'lucide-react-native/icons/search';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import SkeletonRows from '../../components/SkeletonRows';
import { searchCases } from '../../database/search';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { usePagedLimit } from '../../state/usePagedLimit';
import { formatCount } from '../../utils/text';
import CaseRow from './CaseRow';

const CaseSearchResults = ({ role, query, field, onSearchAllFields }) => {
  const { limit, loadMore } = usePagedLimit(query);
  const { data: results, error, refetch } = useDatabaseQuery(searchCases, { query, field, role, limit }, ['cases']);

  if (error) return <ErrorState title="The search didn’t finish" error={error} onRetry={refetch} />;
  if (!results) return <SkeletonRows />;
  if (results.totalCount === 0) {
    return (
      <EmptyState
        icon={SearchIcon}
        title="No matching cases"
        message={`Nothing here matches “${query}”. Try a party’s name or just the case number.`}>
        {field !== 'all' && <Button label="Search all fields" variant="soft" onPress={onSearchAllFields} />}
      </EmptyState>
    );
  }

  const summary = {
    id: 'summary',
    heading: formatCount(results.totalCount, 'case'),
    detail: results.hasSimilarMatches ? 'Includes similar spellings' : '',
  };
  return (
    <CardList
      items={[summary, ...results.rows]}
      renderRow={(courtCase) => <CaseRow courtCase={courtCase} query={query} />}
      scrollResetKey={`${field} ${query}`}
      keyboardDismissMode="on-drag"
      onEndReached={() => loadMore(results.rows.length)}
    />
  );
};

export default CaseSearchResults;
