import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import CompactHeader from '../../components/CompactHeader';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import { useBottomInset } from '../../components/useBottomInset';
import PortalView from './PortalView';

/** The frame of every use of the portal. `portalViewProps` go to PortalView. */
const PortalScreen = ({ title = 'eCourts website', subtitle, footer, ...portalViewProps }) => {
  const bottomInset = useBottomInset();
  const [reloadCount, setReloadCount] = useState(0);
  const reloadPage = () => setReloadCount(reloadCount + 1);

  return (
    <Screen
      header={<CompactHeader title={title} subtitle={subtitle} actions={<IconButton icon={RotateCw} label="Reload page" onPress={reloadPage} />} />}>
      <PortalView key={reloadCount} onReload={reloadPage} {...portalViewProps} />
      {footer ?? <Stack style={{ height: bottomInset }} />}
    </Screen>
  );
};

export default PortalScreen;
