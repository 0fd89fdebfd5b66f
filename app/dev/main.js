import { Provider } from 'jotai';
import { createRoot } from 'react-dom/client';
import App from '../src/App';
import { device } from './fakes/device';
import { installOfflineSwitch } from './fakes/network';
import ControlPanel from './panel/ControlPanel';
import { confineAppToPhone } from './phone/confineAppToPhone';
import StatusBar from './phone/StatusBar';
import { previewStore } from './previewStore';

const renderInto = (elementId, content) => createRoot(document.getElementById(elementId)).render(content);

confineAppToPhone(document.getElementById('phone'));
installOfflineSwitch();

renderInto('app', <App device={device} />);
renderInto('system-ui', <StatusBar />);
renderInto(
  'panel',
  <Provider store={previewStore}>
    <ControlPanel />
  </Provider>
);
