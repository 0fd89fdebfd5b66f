const { downloadSharedFile } = require('./support/documents');
const { ORDER_FIELDS, openCaseTab } = require('./support/files');
const { getCaseRows, openTab, pressButton, setOffline } = require('./support/preview');
const { expect, test } = require('./support/test');

test.beforeEach(async ({ page, phone, advocate }) => {
  await advocate.addCase(ORDER_FIELDS);
  await openCaseTab(page, phone, advocate, 'Judgments');
  await getCaseRows(phone, 'Judgment and decree').click();
  await expect(phone.getByText('Page 1 of 2')).toBeVisible();
});

test('a judgment opened once opens offline after a restart', async ({ page, phone }) => {
  await setOffline(page, true);
  await page.reload();

  await openTab(phone, 'Judgments');
  await getCaseRows(phone, 'On this phone').click();

  await expect(phone.getByLabel('PDF page 1')).toBeVisible();
});

test('a judgment is shared as a PDF named after its case', async ({ page, phone }) => {
  await pressButton(phone, 'Share');

  const content = await downloadSharedFile(page, 'O.S. 448-2022 final order 4 Mar 2025.pdf');
  expect(content.toString('latin1', 0, 5)).toBe('%PDF-');
});
