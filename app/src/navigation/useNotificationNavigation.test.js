import { act, screen } from '@testing-library/react-native';
import { buildCase } from '../../test/factories';
import { buildCasePage } from '../../test/fakeApi';
import { createFakeDevice } from '../../test/fakeDevice';
import { renderApp } from '../../test/renderApp';
import { renderSignedIn } from '../../test/renderSignedIn';
import AppProviders from '../AppProviders';
import RootNavigator from './RootNavigator';

it('opens the case of the notification that launched the app', async () => {
  const device = createFakeDevice();
  device.pushGateway.press({ caseId: 'case-1' });

  await renderSignedIn(
    <AppProviders device={device}>
      <RootNavigator />
    </AppProviders>,
    { device, cases: [buildCase()] }
  );

  expect(await screen.findByRole('button', { name: 'Case menu' })).toBeOnTheScreen();
});

it('pulls a case that the phone does not have yet before opening it', async () => {
  const { device, fakeApi } = await renderApp();
  fakeApi.setResponse('GET /cases', { data: buildCasePage({ cases: [buildCase()] }) });

  await act(async () => device.pushGateway.press({ caseId: 'case-1' }));

  expect(await screen.findByRole('button', { name: 'Case menu' })).toBeOnTheScreen();
});
