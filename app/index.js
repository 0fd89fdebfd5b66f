import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { device } from './src/native/device';

const Root = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => Root);
