import 'react-native-get-random-values';
import { getDefaultStore } from 'jotai';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { name as appName } from './app.json';
import App from './src/App';
import { registerHeadlessFetch, startBackgroundFetch } from './src/native/backgroundFetch';
import { device } from './src/native/device';
import { forwardLaunchPress, listenForPresses } from './src/native/pushGateway';
import { syncInBackground } from './src/state/backgroundSync';

const runBackgroundSync = () => syncInBackground(getDefaultStore(), device);

const Root = () => {
  useEffect(() => {
    BootSplash.hide({ fade: true });
    forwardLaunchPress().catch(console.warn);
    startBackgroundFetch(runBackgroundSync).catch(console.warn);
  }, []);

  return <App device={device} />;
};

listenForPresses();
registerHeadlessFetch(runBackgroundSync);
AppRegistry.registerComponent(appName, () => Root);
