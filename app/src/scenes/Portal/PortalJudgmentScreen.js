import CaseLoader from '../../components/CaseLoader';
import { fetchPortalJudgment } from '../../services/portal/portalJudgment';
import { useAccount } from '../../state/session';
import PortalCaseScreen from './PortalCaseScreen';

const PortalJudgmentScreen = ({ navigation, route }) => {
  const { caseId, judgmentId } = route.params;
  const account = useAccount();
  return (
    <CaseLoader caseId={caseId}>
      {(courtCase) => (
        <PortalCaseScreen
          courtCase={courtCase}
          instruction="Type the CAPTCHA and tap Search. Peshi then opens the order and keeps it."
          processVisit={(visit) => fetchPortalJudgment(account, { courtCase, judgmentId, visit })}
          onFinish={() => navigation.replace('JudgmentPdf', { caseId, judgmentId })}
        />
      )}
    </CaseLoader>
  );
};

export default PortalJudgmentScreen;
