import CaseLoader from '../../components/CaseLoader';
import ClientForm from './ClientForm';

const ClientEditScreen = ({ route }) => {
  const { caseId, clientId } = route.params;
  return (
    <CaseLoader caseId={caseId}>
      {(courtCase) => <ClientForm courtCase={courtCase} client={courtCase.clients.find(({ id }) => id === clientId)} />}
    </CaseLoader>
  );
};

export default ClientEditScreen;
