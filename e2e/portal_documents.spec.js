const { getDateFromToday } = require('./support/dates');
const { addFetchedCase, getPortal, submitCaptcha, test } = require('./support/portal');
const { openApp, openTab, pressButton } = require('./support/preview');
const { expect } = require('./support/test');

const openOrder = async (page, phone, advocate, orderDate) => {
  const courtCase = await addFetchedCase(advocate, { interimorder: { sr_no1: { order_no: 1, order_date: orderDate, order_details: 'Stay order' } } });
  await openApp(page, advocate);
  await openTab(phone, 'Judgments');
  await phone.getByText('Stay order').click();
  return courtCase;
};

test('an order from the portal opens as a PDF and reaches the server', async ({ page, phone, advocate }) => {
  const { id } = await openOrder(page, phone, advocate, '2024-08-05');

  await submitCaptcha(page);

  await expect(phone.getByLabel('PDF page 1')).toBeVisible();
  await expect.poll(async () => (await advocate.getCase(id)).judgments[0].fileKey).not.toBeNull();
});

test('an order that the court has not uploaded says so', async ({ page, phone, advocate }) => {
  await openOrder(page, phone, advocate, getDateFromToday(1));

  await submitCaptcha(page);

  await expect(phone.getByRole('heading', { name: 'Not uploaded by the court yet' })).toBeVisible();
});

test('a court cause list is read from the portal', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await openTab(phone, 'Cause lists');
  await openTab(phone, 'Court');
  await pressButton(phone, 'Open on eCourts');
  await getPortal(page).getByLabel('Cause list date').fill('2025-01-06');

  await submitCaptcha(page, 'Civil');

  await expect(phone.getByText('12 cases')).toBeVisible();
});
