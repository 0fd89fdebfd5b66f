import CaseLoader from '../../components/CaseLoader';
import { fetchAllBusiness } from '../../services/portal/portal';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { formatCount } from '../../utils/text';
import PortalCaseScreen from './PortalCaseScreen';

const PortalBusinessScreen = ({ navigation, route }) => {
  const { caseId } = route.params;
  const account = useAccount();
  const showToast = useToast();

  const returnToCase = (hearingCount) => {
    showToast(hearingCount > 0 ? `Business checked for ${formatCount(hearingCount, 'hearing')}.` : 'eCourts shows no more business for this case.');
    navigation.goBack();
  };

  return (
    <CaseLoader caseId={caseId}>
      {(courtCase) => (
        <PortalCaseScreen
          courtCase={courtCase}
          instruction="Type the CAPTCHA and tap Search. One CAPTCHA covers every hearing."
          processVisit={(visit) => fetchAllBusiness(account, { caseId, visit })}
          onFinish={returnToCase}
        />
      )}
    </CaseLoader>
  );
};

export default PortalBusinessScreen;
