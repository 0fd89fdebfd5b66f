const { getDateFromToday } = require('../support/dates');
const { openApp, openTab, pressButton, setOffline } = require('../support/preview');
const { getNotificationBanner, openRegisteredApp, setPermission } = require('../support/reminders');
const { callApi, updateCourtRecord } = require('../support/server');
const { expect, test } = require('../support/test');
const { captureScreen, getSeededAdvocate } = require('./capture');

test('reminder settings', async ({ page, phone, advocate }) => {
  const calendarToggle = phone.getByRole('switch', { name: 'Calendar sync' });
  await advocate.sendRequest('PUT', '/me', { name: 'Meera Rao' });
  await openApp(page, advocate);
  await openTab(phone, 'Settings');

  await calendarToggle.click();
  await pressButton(phone, 'Deny');
  await captureScreen(page, 'settings-calendar-denied');
  await setPermission(page, 'Calendar', 'granted');
  await calendarToggle.click();
  await expect(calendarToggle).toBeChecked();
  await captureScreen(page, 'settings-calendar-on');

  await setPermission(page, 'Calendar', 'denied');
  await setOffline(page, true);
  await captureScreen(page, 'settings-offline');
  await setPermission(page, 'Calendar', 'granted');
  await setOffline(page, false);

  await pressButton(phone, 'Ask to enable');
  await captureScreen(page, 'settings-sms-question');
  await pressButton(phone, 'Send request');
  await expect(phone.getByText('Requested', { exact: true })).toBeVisible();
  await captureScreen(page, 'settings-sms-requested');
  await callApi('PUT', `/dev/users/${advocate.email}`, { body: { autoSmsEnabled: true } });
  await expect(phone.getByText('On', { exact: true })).toBeVisible();
  await captureScreen(page, 'settings-sms-on');
});

test('notifications denied', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await expect(phone.getByText('O.S. 448/2022')).toBeVisible();
  await setPermission(page, 'Notifications', 'denied');
  await captureScreen(page, 'cases-notifications-denied');
});

test('push', async ({ page, phone, advocate }) => {
  const { id, cnr } = await advocate.addCase();
  await openRegisteredApp(page, advocate);
  await expect(phone.getByText('O.S. 448/2022')).toBeVisible();
  await updateCourtRecord(cnr, { nextHearing: getDateFromToday(3) });
  await advocate.sendRequest('POST', `/cases/${id}/refresh`, {});
  await expect(getNotificationBanner(page)).toBeVisible();
  await expect(phone.getByText('Date changed')).toBeVisible();
  await captureScreen(page, 'cases-push');
});
