const { getDateFromToday } = require('../support/dates');
const { addCnr, addFetchedCase, createRecordWithHistory, getPortal, setCourtSourceEnabled, submitCaptcha, test } = require('../support/portal');
const { openApp, openCase, openTab, pressButton, setOffline } = require('../support/preview');
const { createCourtRecord, updateCourtRecord } = require('../support/server');
const { expect } = require('../support/test');
const { captureScreen } = require('./capture');

const LONG_HISTORY = Object.fromEntries(Array.from({ length: 24 }, (_, index) => [getDateFromToday(20 * (index - 24)), 'PW1 examined in chief.']));

const captureWithText = async (page, text, name) => {
  await expect(page.getByTestId('phone').getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
};

test('add a case and get its business', async ({ page, phone, advocate }) => {
  const cnr = await createRecordWithHistory(LONG_HISTORY);
  await openApp(page, advocate);
  await pressButton(phone, 'Add case by CNR');
  await phone.getByRole('textbox', { name: 'CNR number' }).fill(cnr);
  await expect(getPortal(page).getByLabel('CNR number')).toHaveValue(cnr);
  await captureScreen(page, 'portal-form');
  await pressButton(phone, 'Back');
  await captureWithText(page, 'Check on eCourts', 'portal-add-case');

  await phone.getByText('Check on eCourts').click();
  await submitCaptcha(page);
  await captureWithText(page, '24 hearings', 'portal-preview');
  await pressButton(phone, 'Save');
  await captureWithText(page, 'PW1 examined in chief.', 'portal-missing-business');

  await pressButton(phone, 'Get all business');
  await submitCaptcha(page);
  await captureWithText(page, '2 of 23 hearings', 'portal-all-business');
  await page.context().clearCookies();
  await captureWithText(page, 'eCourts stopped answering.', 'portal-refused');

  await page.route(/viewBusiness/, (route) => route.abort());
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Refresh');
  await submitCaptcha(page);
  await captureWithText(page, 'Getting the latest business', 'portal-reading');

  await setOffline(page, true);
  await pressButton(phone, 'Reload page');
  await captureWithText(page, 'You’re offline', 'portal-offline');
  await setOffline(page, false);
  await captureWithText(page, 'eCourts isn’t opening', 'portal-unreachable');
});

test('pending fetch and an unrecognised page', async ({ page, phone, advocate }) => {
  await addCnr(advocate, await createCourtRecord());
  await openApp(page, advocate);
  await openCase(phone, 'Waiting for the court record');
  await captureScreen(page, 'portal-pending-fetch');

  await page.route(/searchByCNR/, (route) => route.fulfill({ json: { casetype_list: '<p>This service is under maintenance.</p>' } }));
  await pressButton(phone, 'Check on eCourts');
  await submitCaptcha(page);
  await captureWithText(page, 'could not read', 'portal-not-recognised');
});

test('missing history and a source that is down', async ({ page, phone, advocate }) => {
  const { cnr } = await addFetchedCase(advocate, { historyofcasehearing: null });
  await setCourtSourceEnabled(true);
  await updateCourtRecord(cnr, { failure: 'unavailable' });
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await captureWithText(page, 'Get hearing history', 'portal-missing-history');

  await pressButton(phone, 'Get hearing history');
  await captureWithText(page, 'eCourts isn’t responding', 'portal-offer');
});

test('date awaited', async ({ page, phone, advocate }) => {
  const longName = 'THE KARNATAKA STATE INDUSTRIAL AND INFRASTRUCTURE DEVELOPMENT CORPORATION LIMITED BY ITS MANAGER';
  await addFetchedCase(advocate, { pet_name: longName, nextHearing: getDateFromToday(-1) });
  const { cnr } = await addFetchedCase(advocate, { reg_no: '93', pet_name: 'ಲಕ್ಷ್ಮಿ ದೇವಮ್ಮ', nextHearing: getDateFromToday(-2) });
  await addFetchedCase(advocate, { reg_no: '61', nextHearing: getDateFromToday(-3) });
  await updateCourtRecord(cnr, { nextHearing: getDateFromToday(30) });
  await openApp(page, advocate);
  await phone.getByText('Date awaited 3').click();
  await captureWithText(page, 'Check on eCourts', 'portal-date-awaited');

  await pressButton(phone, 'Check on eCourts');
  await submitCaptcha(page);
  await captureWithText(page, 'Case 2 of 3', 'portal-date-check');
  await submitCaptcha(page);
  await expect(phone.getByText('Case 3 of 3')).toBeVisible();
  await pressButton(phone, 'Skip');
  await captureWithText(page, 'Skipped', 'portal-date-check-summary');
});

test('cause list and order', async ({ page, phone, advocate }) => {
  await addFetchedCase(advocate, { finalorder: { sr_no1: { order_no: 1, order_date: getDateFromToday(0), order_details: 'Decree' } } });
  await openApp(page, advocate);
  await openTab(phone, 'Cause lists');
  await openTab(phone, 'Court');
  await pressButton(phone, 'Open on eCourts');
  await getPortal(page).getByLabel('Cause list date').fill('2025-01-05');
  await captureScreen(page, 'portal-cause-list');
  await submitCaptcha(page, 'Civil');
  await captureWithText(page, 'not published yet', 'portal-cause-list-empty');

  await pressButton(phone, 'Back');
  await openTab(phone, 'Judgments');
  await phone.getByText('Decree').click();
  await submitCaptcha(page);
  await captureWithText(page, 'Not uploaded by the court yet', 'portal-order-not-uploaded');
});
