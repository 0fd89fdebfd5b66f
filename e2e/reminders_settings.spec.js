const { getDateFromToday } = require('./support/dates');
const { getPanelItems, openApp, openTab, pressButton, setOffline } = require('./support/preview');
const { callApi } = require('./support/server');
const { expect, test } = require('./support/test');

test('denying the calendar permission resets the toggle and shows a notice', async ({ page, phone, advocate }) => {
  const toggle = phone.getByRole('switch', { name: 'Calendar sync' });
  await openApp(page, advocate);
  await openTab(phone, 'Settings');

  await toggle.click();
  await pressButton(phone, 'Deny');

  await expect(phone.getByText('Calendar access is off.')).toBeVisible();
  await expect(toggle).not.toBeChecked();
  expect(await advocate.sendRequest('GET', '/me')).toMatchObject({ calendarSync: false });
});

test('the digest appears offline at the chosen time', async ({ page, phone, advocate }) => {
  await advocate.addCase({ nextHearing: getDateFromToday(4) });
  const digestDate = getDateFromToday(3);
  await openApp(page, advocate);
  await expect(getPanelItems(page, 'Scheduled notifications')).toHaveCount(2);
  await setOffline(page, true);
  await openTab(phone, 'Settings');

  await pressButton(phone, 'Daily digest time, 7:00 am');
  await phone.getByLabel('Selected time').fill('06:15');
  await pressButton(phone, 'OK');
  await expect(getPanelItems(page, 'Scheduled notifications').first()).toContainText('6:15 am');
  await page.clock.setSystemTime(`${digestDate}T06:15:00+05:30`);

  await expect(getPanelItems(page, 'Delivered notifications')).toContainText('1 case tomorrow');
});

test('a request for automated SMS waits until the operator enables it', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await openTab(phone, 'Settings');

  await pressButton(phone, 'Ask to enable');
  await pressButton(phone, 'Send request');
  await expect(phone.getByText('Requested', { exact: true })).toBeVisible();
  await callApi('PUT', `/dev/users/${advocate.email}`, { body: { autoSmsEnabled: true } });

  await expect(phone.getByText('On', { exact: true })).toBeVisible();
});
