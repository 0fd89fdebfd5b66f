const { getDateFromToday } = require('../support/dates');
const { chooseDirectoryOption, chooseSeniorCivilEstablishment, openCourtPicker } = require('../support/documents');
const { pickDate } = require('../support/forms');
const { chooseMenuItem, getCaseRows, openApp, openTab, pressButton, setOffline } = require('../support/preview');
const { expect, test } = require('../support/test');
const { captureScreen, getSeededAdvocate } = require('./capture');

const SOURCE_FAILURE = { status: 502, json: { code: 'source_unavailable', detail: 'eCourts is not responding. Try again in a while.' } };
const DISTANT_SUNDAY = '2040-01-01';

test('personal cause list', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await openTab(phone, 'Cause lists');
  await expect(phone.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await expect(phone.getByText('Some of your cases may be missing here.')).toBeHidden();
  await captureScreen(page, 'cause-list-personal');

  await pickDate(phone, 'Date', DISTANT_SUNDAY);
  await captureScreen(page, 'cause-list-personal-empty');
  await openTab(phone, 'Court');
  await captureScreen(page, 'cause-list-court-start');

  await openTab(phone, 'Diary');
  await pressButton(phone, 'Share cause list');
  await expect(phone.getByRole('heading', { name: 'Personal cause list' })).toBeVisible();
  await captureScreen(page, 'cause-list-from-diary');
});

test('personal cause list before the first sync', async ({ page, phone, advocate }) => {
  await page.addInitScript(() => localStorage.setItem('preview:isOffline', 'true'));
  await openApp(page, advocate);
  await openTab(phone, 'Cause lists');
  await expect(phone.getByText('Some of your cases may be missing here.')).toBeVisible();
  await captureScreen(page, 'cause-list-personal-not-synced');
});

test('court cause list', async ({ page, phone, advocate }) => {
  await advocate.addCase({ reg_no: '512', nextHearing: getDateFromToday(0), est_code: 'KAMS02', court_no: '1', ci_cri: '2' });
  await openApp(page, advocate);
  await openCourtPicker(phone);
  await captureScreen(page, 'court-picker');
  await page.route('**/directory/states', (route) => route.fulfill(SOURCE_FAILURE), { times: 1 });
  await pressButton(phone, 'State: Choose');
  await captureScreen(page, 'court-picker-source-down');
  await phone.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 80 } });

  await chooseSeniorCivilEstablishment(phone);
  await chooseDirectoryOption(phone, 'Court', 'Court 1');
  await captureScreen(page, 'court-picker-filled');
  await phone.getByRole('button', { name: /^Court:/ }).click();
  await captureScreen(page, 'court-picker-courts');
  await phone.getByRole('button', { name: 'Court 1' }).click();

  await pressButton(phone, 'Show cause list');
  await expect(getCaseRows(phone, 'Your case').first()).toBeVisible();
  await captureScreen(page, 'cause-list-court');
  await pickDate(phone, 'Date', DISTANT_SUNDAY);
  await expect(phone.getByText('not published yet')).toBeVisible();
  await captureScreen(page, 'cause-list-court-empty');
  await page.route('**/cause-lists', (route) => route.fulfill(SOURCE_FAILURE));
  await openTab(phone, 'Criminal');
  await captureScreen(page, 'cause-list-court-source-down');

  await pressButton(phone, 'Back');
  await captureScreen(page, 'cause-list-recent-courts');
  await setOffline(page, true);
  await captureScreen(page, 'cause-list-recent-courts-offline');
});

test('export', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await chooseMenuItem(phone, 'Cases menu', 'Export cases');
  await expect(phone.getByRole('button', { name: /^Export \d+ case/ })).toBeVisible();
  await expect(phone.getByText('Some of your cases may be missing here.')).toBeHidden();
  await captureScreen(page, 'export');

  await openTab(phone, 'Filing date');
  await pickDate(phone, 'From', '2020-09-28');
  await phone.getByRole('radio', { name: 'Spreadsheet' }).click();
  await captureScreen(page, 'export-filing-date');
  await phone.getByRole('textbox', { name: 'Containing' }).fill('Zacharia');
  await captureScreen(page, 'export-nothing');
  await pickDate(phone, 'To', '2019-01-01');
  await captureScreen(page, 'export-invalid-range');
});
