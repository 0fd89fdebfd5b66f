import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

const StartupErrorScreen = ({ error, onRetry }) => (
  <Screen header={<TabHeader title="Peshi" />}>
    <ErrorState title="Your diary couldn’t be opened" error={error} onRetry={onRetry} />
  </Screen>
);

export default StartupErrorScreen;
