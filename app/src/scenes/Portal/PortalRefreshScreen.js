import { refreshFromPortal } from '../../services/portal';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import CaseLoader from '../CaseDetail/CaseLoader';
import PortalCaseScreen from './PortalCaseScreen';

const PortalRefreshScreen = ({ navigation, route }) => {
  const { caseId } = route.params;
  const account = useAccount();
  const showToast = useToast();

  const returnToCase = () => {
    showToast('Up to date with eCourts.');
    navigation.goBack();
  };

  return (
    <CaseLoader caseId={caseId}>
      {(courtCase) => (
        <PortalCaseScreen courtCase={courtCase} processVisit={(visit) => refreshFromPortal(account, { caseId, visit })} onFinish={returnToCase} />
      )}
    </CaseLoader>
  );
};

export default PortalRefreshScreen;
