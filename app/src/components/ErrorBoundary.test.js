import { fireEvent, render, screen } from '@testing-library/react-native';
import AppProviders from '../AppProviders';
import AppText from './AppText';
import ErrorBoundary from './ErrorBoundary';

it('mounts a failed tree again on request', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <AppProviders>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </AppProviders>
  );
  Content.mockReturnValue(<AppText>Recovered</AppText>);

  fireEvent.press(screen.getByRole('button', { name: 'Back to my cases' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
