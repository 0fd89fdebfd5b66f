import CaseDetail from './CaseDetail';
import CaseLoader from './CaseLoader';

const CaseDetailScreen = ({ route }) => (
  <CaseLoader key={route.params.caseId} caseId={route.params.caseId}>
    {(courtCase) => <CaseDetail courtCase={courtCase} />}
  </CaseLoader>
);

export default CaseDetailScreen;
