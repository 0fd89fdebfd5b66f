import CaseLoader from '../../components/CaseLoader';
import CaseDetail from './CaseDetail';

const CaseDetailScreen = ({ route }) => (
  <CaseLoader key={route.params.caseId} caseId={route.params.caseId}>
    {(courtCase) => <CaseDetail courtCase={courtCase} initialTabName={route.params.screen} />}
  </CaseLoader>
);

export default CaseDetailScreen;
