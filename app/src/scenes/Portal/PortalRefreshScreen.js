import CaseLoader from '../../components/CaseLoader';
import { refreshFromPortal } from '../../services/portal/portal';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { describeRefreshResult } from '../../utils/refreshResult';
import PortalCaseScreen from './PortalCaseScreen';

const PortalRefreshScreen = ({ navigation, route }) => {
  const { caseId } = route.params;
  const account = useAccount();
  const showToast = useToast();

  const checkCase = async (courtCase, visit) => describeRefreshResult(courtCase, await refreshFromPortal(account, { caseId, visit }));

  const returnToCase = (resultText) => {
    showToast(resultText);
    navigation.goBack();
  };

  return (
    <CaseLoader caseId={caseId}>
      {(courtCase) => <PortalCaseScreen courtCase={courtCase} processVisit={(visit) => checkCase(courtCase, visit)} onFinish={returnToCase} />}
    </CaseLoader>
  );
};

export default PortalRefreshScreen;
