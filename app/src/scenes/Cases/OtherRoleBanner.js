import SearchIcon from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import styled from 'styled-components/native';
import Banner from '../../components/Banner';
import { countMatchingCases } from '../../database/search';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { formatCount } from '../../utils/text';

/** Leads to `roleOption`, the segment that is not selected, when cases there match `query`. An empty `query` matches every case. */
const OtherRoleBanner = ({ roleOption: { value: role, label }, query, field, onSelectRole }) => {
  const { data: caseCount } = useDatabaseQuery(countMatchingCases, { query, field, role }, ['cases']);

  if (!caseCount) return null;
  const countText = query ? formatCount(caseCount, 'match', 'matches') : formatCount(caseCount, 'case');
  return <SpacedBanner icon={query ? SearchIcon : Users} tone="primary" title={`${countText} under ${label}`} onPress={() => onSelectRole(role)} />;
};

const SpacedBanner = styled(Banner)`
  margin: 4px 12px;
`;

export default OtherRoleBanner;
