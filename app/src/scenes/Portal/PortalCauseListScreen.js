import { readCauseListHtml } from '../../services/portal/portal';
import PortalScreen from './PortalScreen';

const PortalCauseListScreen = ({ navigation }) => (
  <PortalScreen
    subtitle="Court cause list"
    instruction="Choose the court and date, type the CAPTCHA, then tap Civil or Criminal."
    processVisit={readCauseListHtml}
    onFinish={(pageHtml) => navigation.replace('CourtCauseList', { pageHtml })}
  />
);

export default PortalCauseListScreen;
