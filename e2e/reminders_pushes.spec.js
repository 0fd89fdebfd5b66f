const { formatDate, getDateFromToday } = require('./support/dates');
const { getCaseRows, getPanelItems, openApp, openCase, openTab, pressButton, setOffline } = require('./support/preview');
const { getNotificationBanner, openRegisteredApp, setPermission } = require('./support/reminders');
const { runJob, updateCourtRecord } = require('./support/server');
const { expect, test } = require('./support/test');

test('a date change sends a push, shows the badge and moves the calendar event', async ({ page, phone, advocate }) => {
  const { cnr, nextHearing: previousDate } = await advocate.addCase({ nextHearing: getDateFromToday(2) });
  const nextHearing = getDateFromToday(40);
  await openRegisteredApp(page, advocate);
  await openTab(phone, 'Settings');
  await phone.getByRole('switch', { name: 'Calendar sync' }).click();
  await pressButton(phone, 'Allow');
  await expect(getPanelItems(page, 'Calendar events')).toContainText(formatDate(previousDate));
  await openTab(phone, 'Cases');

  await updateCourtRecord(cnr, { nextHearing });
  await runJob('refresh_cases', `${getDateFromToday(1)}T02:00:00+05:30`);

  await expect(getPanelItems(page, 'Delivered notifications')).toContainText('Date updated: O.S. 448/2022');
  await expect(getCaseRows(phone, 'O.S. 448/2022')).toContainText('Date changed');
  await expect(getPanelItems(page, 'Calendar events')).toContainText(formatDate(nextHearing));
});

test('Refresh reports a new date in a toast, and its push is listed without a banner', async ({ page, phone, advocate }) => {
  const { cnr } = await advocate.addCase();
  const nextHearing = getDateFromToday(40);
  await openRegisteredApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await updateCourtRecord(cnr, { nextHearing });

  await pressButton(phone, 'Refresh');

  await expect(phone.getByText(`eCourts now shows ${formatDate(nextHearing)}.`)).toBeVisible();
  await expect(getPanelItems(page, 'Delivered notifications')).toContainText('Date updated: O.S. 448/2022');
  expect(await getNotificationBanner(page).count()).toBe(0);
});

test('a push missed offline arrives on reconnect and opens its case', async ({ page, phone, advocate }) => {
  const { id, cnr, nextHearing: previousDate } = await advocate.addCase();
  await openRegisteredApp(page, advocate);
  await setOffline(page, true);
  await updateCourtRecord(cnr, { nextHearing: getDateFromToday(5) });
  await advocate.sendRequest('POST', `/cases/${id}/refresh`, {});

  await setOffline(page, false);
  await getNotificationBanner(page).getByText('Date moved earlier: O.S. 448/2022').click();

  await expect(phone.getByText(`was ${formatDate(previousDate).replace(/ \d{4}$/, '')}`)).toBeVisible();
});

test('the server’s digest opens its day in the diary', async ({ page, phone, advocate }) => {
  const date = getDateFromToday(30);
  await advocate.addCase({ nextHearing: date });
  await openRegisteredApp(page, advocate);

  await runJob('send_digests', `${date}T07:00:00+05:30`);
  await pressButton(getPanelItems(page, 'Delivered notifications').filter({ hasText: '1 case today' }), 'Tap');

  await expect(phone.getByRole('tab', { name: 'Diary', selected: true })).toBeVisible();
  await expect(getCaseRows(phone, 'O.S. 448/2022').first()).toBeVisible();
});

test('the first case prompts for notifications, and a denial shows a banner that opens the settings', async ({ page, phone, advocate }) => {
  const banner = phone.getByRole('button', { name: 'Notifications are off.' });
  await openApp(page, advocate);
  await setPermission(page, 'Notifications', 'ask');
  await expect(phone.getByText('Start your diary')).toBeVisible();
  await expect(phone.getByRole('alertdialog')).toBeHidden();

  await advocate.addCase();
  await pressButton(phone, 'Deny');
  await banner.click();
  await setPermission(page, 'Notifications', 'granted');

  await expect(getPanelItems(page, 'Opened links')).toHaveText('app-settings:');
  await expect(banner).toBeHidden();
});

test('an open phone returns to Sign in when its session is revoked', async ({ page, phone, advocate }) => {
  await openRegisteredApp(page, advocate);
  await advocate.addCase();
  await expect(getCaseRows(phone, 'O.S. 448/2022')).toBeVisible();

  await advocate.sendRequest('POST', '/auth/signout');

  await expect(phone.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});
