import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import CompactHeader from '../../components/CompactHeader';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import { useBottomInset } from '../../components/useBottomInset';
import { useKeyboardVisibility } from '../../state/keyboard';
import PortalView from './PortalView';

/** The frame of every use of the portal. `portalViewProps` go to PortalView. */
const PortalScreen = ({ title = 'eCourts website', subtitle, instruction = 'Type the CAPTCHA and tap Search.', footer, ...portalViewProps }) => {
  const bottomInset = useBottomInset();
  // On a small phone the CAPTCHA and its input need all the height that the keyboard leaves.
  const isKeyboardVisible = useKeyboardVisibility();
  const [reloadCount, setReloadCount] = useState(0);
  const reloadPage = () => setReloadCount(reloadCount + 1);

  return (
    <Screen
      header={<CompactHeader title={title} subtitle={subtitle} actions={<IconButton icon={RotateCw} label="Reload page" onPress={reloadPage} />} />}>
      <PortalView key={reloadCount} instruction={isKeyboardVisible ? null : instruction} onReload={reloadPage} {...portalViewProps} />
      {!isKeyboardVisible && (footer ?? <Stack style={{ height: bottomInset }} />)}
    </Screen>
  );
};

export default PortalScreen;
