import { formatCaseNumber, formatShortCaseTitle } from '../../utils/caseText';
import { joinParts } from '../../utils/text';
import PortalScreen from './PortalScreen';

/** PortalScreen for a saved case. */
const PortalCaseScreen = ({ courtCase, ...portalScreenProps }) => (
  <PortalScreen
    cnr={courtCase.cnr}
    subtitle={joinParts([formatCaseNumber(courtCase), courtCase.isFetched && formatShortCaseTitle(courtCase)])}
    {...portalScreenProps}
  />
);

export default PortalCaseScreen;
