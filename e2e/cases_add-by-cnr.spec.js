const { formatDate, getDateFromToday } = require('./support/dates');
const { enterCnr } = require('./support/forms');
const { openApp, pressButton, setOffline } = require('./support/preview');
const { createCourtRecord, generateCnr, updateCourtRecord } = require('./support/server');
const { expect, test } = require('./support/test');

test('a CNR of 15 characters disables Save and shows a validation message', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);

  await enterCnr(phone, 'KAMS02004481202');

  await expect(phone.getByRole('button', { name: 'Save' })).toBeDisabled();
  await expect(phone.getByText('A CNR has exactly 16 characters.')).toBeVisible();
});

test('saving a valid CNR adds the case with its hearings and next date', async ({ page, phone, advocate }) => {
  const nextHearing = getDateFromToday(12);
  const cnr = await createCourtRecord({ nextHearing, lastHearing: '2024-11-26', business: 'Issues framed.' });
  await openApp(page, advocate);
  await enterCnr(phone, cnr);
  await expect(phone.getByText('Kavitha Shetty vs Prakash Builders')).toBeVisible();

  await pressButton(phone, 'Save');

  await expect(phone.getByText('Tue, 26 Nov 2024')).toBeVisible();
  await expect(phone.getByText(formatDate(nextHearing)).first()).toBeVisible();
});

test('a CNR that is already saved opens the existing case', async ({ page, phone, advocate }) => {
  const { cnr } = await advocate.addCase();
  await openApp(page, advocate);

  await enterCnr(phone, `CNR No. ${cnr.toLowerCase()}`);

  await expect(phone.getByText('This case is already in your diary.')).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Kavitha Shetty vs Prakash Builders' })).toBeVisible();
});

test('an unknown CNR cannot be saved', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);

  await enterCnr(phone, generateCnr());

  await expect(phone.getByText('No case found for this CNR')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a CNR saved while eCourts is down is fetched by a later Refresh', async ({ page, phone, advocate }) => {
  const cnr = await createCourtRecord();
  await updateCourtRecord(cnr, { failure: 'unavailable' });
  await openApp(page, advocate);
  await enterCnr(phone, cnr);
  await expect(phone.getByText('You can save the CNR now.')).toBeVisible();
  await pressButton(phone, 'Save');
  await expect.poll(async () => (await advocate.listCases())[0]?.syncState).toBe('error');

  await updateCourtRecord(cnr, { failure: null });
  await pressButton(phone, 'Refresh');

  await expect(phone.getByRole('heading', { name: 'Kavitha Shetty vs Prakash Builders' })).toBeVisible();
});

test('a CNR saved offline is pending fetch until the phone reconnects', async ({ page, phone, advocate }) => {
  const cnr = await createCourtRecord();
  await openApp(page, advocate);
  await setOffline(page, true);
  await enterCnr(phone, cnr);
  await pressButton(phone, 'Save');
  await expect(phone.getByRole('heading', { name: 'Waiting for the court record' })).toBeVisible();

  await setOffline(page, false);

  await expect(phone.getByRole('heading', { name: 'Kavitha Shetty vs Prakash Builders' })).toBeVisible();
});

test('a queued CNR that does not exist can be corrected', async ({ page, phone, advocate }) => {
  const cnr = await createCourtRecord();
  await openApp(page, advocate);
  await setOffline(page, true);
  await enterCnr(phone, generateCnr());
  await pressButton(phone, 'Save');
  await setOffline(page, false);
  await expect(phone.getByRole('heading', { name: 'No case found for this CNR' })).toBeVisible();

  await pressButton(phone, 'Correct CNR');
  await phone.getByRole('textbox', { name: 'CNR number' }).fill(cnr);
  await pressButton(phone, 'Save');

  await expect(phone.getByRole('heading', { name: 'Kavitha Shetty vs Prakash Builders' })).toBeVisible();
});
