import { act, screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';

const openSettings = async (userFields) => {
  const result = await renderApp({ user: buildUser(userFields) });
  await pressControl('tab', 'Settings');
  return result;
};

it('shows calendar sync as off on a phone without the permission, and keeps the setting of the account', async () => {
  const { current } = await openSettings({ calendarSync: true });

  expect(await screen.findByText('Needs access on this phone')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Calendar sync' })).not.toBeChecked();
  expect(current.user.calendarSync).toBe(true);
});

it.each([
  [{ autoSmsEnabled: true }, 'On'],
  [{ autoSmsRequested: true }, 'Requested'],
  [{ capabilities: { sms: false } }, /^Not available\. Use Notify client/],
])('does not offer to ask for automated SMS with %j', async (userFields, expectedStatus) => {
  await openSettings(userFields);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask to enable' })).toBeNull();
});

it('disables the request for automated SMS offline, with the reason', async () => {
  const { device } = await openSettings();

  await act(async () => device.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Ask to enable' })).toBeDisabled();
  expect(screen.getByText('Off. Go online to ask.')).toBeOnTheScreen();
});
