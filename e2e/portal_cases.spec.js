const { formatDate, getDateFromToday } = require('./support/dates');
const { enterCnr } = require('./support/forms');
const { addCnr, addFetchedCase, createRecordWithHistory, getPortal, submitCaptcha, test } = require('./support/portal');
const { openApp, openCase, pressButton } = require('./support/preview');
const { createCourtRecord, updateCourtRecord } = require('./support/server');
const { expect } = require('./support/test');

test('a case is added through the portal, refreshed to a new date, and its business read', async ({ page, phone, advocate }) => {
  const cnr = await createRecordWithHistory({ '2024-06-03': 'Summons served.', '2024-08-05': 'Issues framed.', '2024-11-26': 'PW1 examined.' });
  const nextHearing = getDateFromToday(40);
  await openApp(page, advocate);

  await enterCnr(phone, cnr);
  await submitCaptcha(page);
  await expect(phone.getByText('3 hearings, 0 orders')).toBeVisible();
  await pressButton(phone, 'Save');
  await expect(phone.getByText('PW1 examined.')).toBeVisible();

  await updateCourtRecord(cnr, { nextHearing });
  await pressButton(phone, 'Refresh');
  await submitCaptcha(page);
  await expect(phone.getByText(`eCourts now shows ${formatDate(nextHearing)}.`)).toBeVisible();
  await expect(phone.getByText(formatDate(nextHearing), { exact: true }).first()).toBeVisible();

  await pressButton(phone, 'Get all business');
  await submitCaptcha(page);
  await expect(phone.getByText('Summons served.')).toBeVisible();
});

test('Get all business stops when the portal refuses, and keeps what it fetched', async ({ page, phone, advocate }) => {
  await addCnr(advocate, await createRecordWithHistory({ '2024-06-03': 'Served.', '2024-08-05': 'Issues framed.', '2024-11-26': 'Heard.' }));
  await openApp(page, advocate);
  await openCase(phone, 'Waiting for the court record');
  await pressButton(phone, 'Check on eCourts');
  await submitCaptcha(page);
  await expect(phone.getByText('Up to date with eCourts.')).toBeVisible();
  await pressButton(phone, 'Get all business');
  await page.route(/viewBusiness/, (route) =>
    route.request().postData().includes('03-06-2024') ? route.fulfill({ json: { errormsg: 'Invalid Request' } }) : route.continue()
  );

  await submitCaptcha(page);

  await expect(phone.getByText('eCourts stopped answering. Business is saved for 1 of 2 hearings.')).toBeVisible();
  await pressButton(phone, 'Back');
  await expect(phone.getByText('Issues framed.')).toBeVisible();
  await expect(phone.getByText('Business not fetched yet.')).toHaveCount(1);
});

test('a wrong CAPTCHA returns to the form with the CNR filled in', async ({ page, phone, advocate }) => {
  const cnr = await createCourtRecord();
  const portal = getPortal(page);
  await openApp(page, advocate);
  await enterCnr(phone, cnr);
  await expect(portal.getByLabel('CNR number')).toHaveValue(cnr);

  await portal.getByLabel('Enter Captcha').fill('000000');
  await portal.getByLabel('Enter Captcha').press('Enter');
  await pressButton(portal, 'Close');

  await expect(portal.getByRole('textbox', { name: 'CNR number' })).toHaveValue(cnr);
});

test('the page of another CNR is refused', async ({ page, phone, advocate }) => {
  const { id, cnr } = await addFetchedCase(advocate);
  const otherCnr = await createCourtRecord({ pet_name: 'Ganesh Hegde' });
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await pressButton(phone, 'Refresh');
  await page.route(/searchByCNR/, (route) => route.continue({ postData: route.request().postData().replace(cnr, otherCnr) }));

  await submitCaptcha(page);

  await expect(phone.getByText('This eCourts page is for a different CNR.', { exact: true })).toBeVisible();
  expect((await advocate.getCase(id)).petitioner).toBe('Kavitha Shetty');
});

test('Check on eCourts goes through the cases that await a date, with Skip', async ({ page, phone, advocate }) => {
  const nextHearing = getDateFromToday(30);
  await addFetchedCase(advocate, { reg_no: '11', nextHearing: getDateFromToday(-2) });
  const { cnr } = await addFetchedCase(advocate, { reg_no: '12', nextHearing: getDateFromToday(-3) });
  await updateCourtRecord(cnr, { nextHearing });
  await openApp(page, advocate);
  await phone.getByText('Date awaited 2').click();
  await pressButton(phone, 'Check on eCourts');

  await pressButton(phone, 'Skip');
  await expect(getPortal(page).getByLabel('CNR number')).toHaveValue(cnr);
  await submitCaptcha(page);

  await expect(phone.getByText(`Next date ${formatDate(nextHearing)}`)).toBeVisible();
  await pressButton(phone, 'Done');
  await expect(phone.getByText('Date awaited 1')).toBeVisible();
});
