import CaseLoader from '../../components/CaseLoader';
import EditCaseForm from './EditCaseForm';

const EditCaseScreen = ({ route }) => <CaseLoader caseId={route.params.caseId}>{(courtCase) => <EditCaseForm courtCase={courtCase} />}</CaseLoader>;

export default EditCaseScreen;
