import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';
import TabHeader from './TabHeader';

/** Replaces a tree that failed to render with a screen that mounts it again. */
class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen header={<TabHeader title="Peshi" />}>
        <EmptyState icon={TriangleAlert} tone="accent" title="This screen couldn’t be shown" message="Everything you saved is still on this phone.">
          <Button label="Back to my cases" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}

export default ErrorBoundary;
