import 'react-native-get-random-values';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { name as appName } from './app.json';
import App from './src/App';
import { device } from './src/native/device';

const Root = () => {
  useEffect(() => {
    BootSplash.hide({ fade: true });
  }, []);

  return <App device={device} />;
};

AppRegistry.registerComponent(appName, () => Root);
