import { beforeEach, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import AppProviders from '../src/AppProviders';
import ToastHost from '../src/components/ToastHost';
import RootNavigator from '../src/navigation/RootNavigator';
import { createFakeDevice } from './fakeDevice';
import { renderSignedIn } from './renderSignedIn';

// 11:30 on the Monday on which `buildCase` is listed.
const START_TIME = Date.parse('2027-01-11T11:30:00+05:30');

// Real timers would make a screen depend on the date, hide a toast before a slow machine finds it, and end animations outside act().
beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

/** Renders the signed-in app on the Cases tab. It takes and returns the same as `renderSignedIn`. */
export const renderApp = async ({ device = createFakeDevice(), ...options } = {}) => {
  const app = (
    <AppProviders device={device}>
      <RootNavigator />
      <ToastHost />
    </AppProviders>
  );
  const result = await renderSignedIn(app, { device, ...options });
  await screen.findByRole('heading', { name: 'Cases' });
  return result;
};

/** Presses a control and renders the updates that follow at once. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    // The handler's promise is not awaited, because it can stay pending for as long as an overlay is open.
    fireEvent.press(control);
  });
};
