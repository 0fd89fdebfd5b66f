import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCase } from '../../test/factories';
import { buildCasePage } from '../../test/fakeApi';
import { createFakeDevice } from '../../test/fakeDevice';
import { renderApp } from '../../test/renderApp';
import { renderSignedIn } from '../../test/renderSignedIn';
import AppProviders from '../AppProviders';
import RootNavigator from './RootNavigator';

const NEXT_DATE = '2027-01-31';

const launchFromNotification = (target) => {
  const device = createFakeDevice();
  device.pushGateway.press(target);
  const app = (
    <AppProviders device={device}>
      <RootNavigator />
    </AppProviders>
  );
  return renderSignedIn(app, { device, cases: [buildCase({ nextHearing: NEXT_DATE })] });
};

it('opens the case of the notification that launched the app', async () => {
  await launchFromNotification({ caseId: 'case-1' });

  expect(await screen.findByRole('button', { name: 'Case menu' })).toBeOnTheScreen();
});

it('opens the diary day of the digest that launched the app', async () => {
  await launchFromNotification({ date: NEXT_DATE });

  expect(await screen.findByRole('tab', { name: 'Diary', selected: true })).toBeOnTheScreen();
  expect(await screen.findByText('O.S. 448/2022')).toBeOnTheScreen();
});

it('pulls a case that the phone does not have yet before opening it', async () => {
  const { device, fakeApi } = await renderApp();
  fakeApi.setResponse('GET /cases', { data: buildCasePage({ cases: [buildCase()] }) });

  await act(async () => device.pushGateway.press({ caseId: 'case-1' }));

  expect(await screen.findByRole('button', { name: 'Case menu' })).toBeOnTheScreen();
});

it('acknowledges a date change that is pulled after its push was tapped', async () => {
  const dateChangedAt = '2024-01-01T00:00:00Z';
  const { device, fakeApi } = await renderApp({ cases: [buildCase()] });
  fakeApi.setResponse('GET /cases', { data: buildCasePage({ cases: [buildCase({ dateChanged: true, dateChangedAt })] }) });

  await act(async () => device.pushGateway.press({ caseId: 'case-1' }));

  await waitFor(() => expect(fakeApi.listWrites()).toContainEqual(expect.objectContaining({ body: { dateChangedAt } })));
});
