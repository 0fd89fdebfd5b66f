import { previewPortalCase } from '../../services/portal/portal';
import { useAccount } from '../../state/session';
import PortalScreen from './PortalScreen';

const PortalPreviewScreen = ({ navigation, route }) => {
  const { cnr } = route.params;
  const account = useAccount();
  return (
    <PortalScreen
      cnr={cnr}
      subtitle={cnr}
      processVisit={(visit) => previewPortalCase(account, { cnr, visit })}
      onFinish={(portalLookup) => navigation.popTo('AddCase', { portalLookup }, { merge: true })}
    />
  );
};

export default PortalPreviewScreen;
