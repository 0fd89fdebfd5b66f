// This comes first, because libraries read `Dimensions` while they load.
import './phone/confineAppToPhone';
import { Provider } from 'jotai';
import { createRoot } from 'react-dom/client';
import App from '../src/App';
import { device } from './fakes/device';
import { installOfflineSwitch } from './fakes/network';
import { startNotificationAlarms } from './fakes/notifications';
import ControlPanel from './panel/ControlPanel';
import { addFallbackFonts } from './phone/addFallbackFonts';
import NotificationBanner from './phone/NotificationBanner';
import PermissionPrompt from './phone/PermissionPrompt';
import StatusBar from './phone/StatusBar';
import { previewStore } from './previewStore';

const renderInto = (elementId, content) => createRoot(document.getElementById(elementId)).render(content);

addFallbackFonts();
installOfflineSwitch();
startNotificationAlarms();

renderInto('app', <App device={device} />);
renderInto(
  'system-ui',
  <Provider store={previewStore}>
    <StatusBar />
    <PermissionPrompt />
  </Provider>
);
renderInto(
  'notification-banner',
  <Provider store={previewStore}>
    <NotificationBanner />
  </Provider>
);
renderInto(
  'panel',
  <Provider store={previewStore}>
    <ControlPanel />
  </Provider>
);
