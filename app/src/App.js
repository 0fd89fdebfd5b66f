import { StatusBar } from 'react-native';
import AppProviders from './AppProviders';
import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import SessionGate from './navigation/SessionGate';

const App = ({ device }) => (
  <AppProviders device={device}>
    <StatusBar barStyle="light-content" />
    <ErrorBoundary>
      <SessionGate />
    </ErrorBoundary>
    <ToastHost />
  </AppProviders>
);

export default App;
