const { formatDate, getDateFromToday } = require('./support/dates');
const { downloadSharedFile } = require('./support/documents');
const { buildEntry, buildFile, buildMyCasesFile, chooseImportFile } = require('./support/import');
const { chooseMenuItem, getCaseRows, getPhone, openApp, openCase, openTab, pressButton } = require('./support/preview');
const { createCourtRecord, listMessages, runJob, signInToApi } = require('./support/server');
const { expect, test } = require('./support/test');

test('an export of the eCourts app shows its counts first, and its cases are usable at once', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await pressButton(phone, 'Import from the eCourts app');

  await chooseImportFile(phone, buildMyCasesFile([buildEntry(), buildEntry({ cino: 'KAMS02' }), buildEntry({ reg_no: 7, disp_name: 'DECREED' })]));
  await expect(phone.getByText('Row 2 · KAMS02')).toBeVisible();
  expect(await advocate.listCases()).toEqual([]);
  await pressButton(phone, 'Import 2 cases');
  await pressButton(phone, 'See my cases');
  await openCase(phone, 'O.S. 448/2022');

  await expect(phone.getByText(formatDate(getDateFromToday(-20)))).toBeVisible();
  await expect(phone.getByRole('button', { name: /history/ })).toBeVisible();
});

test('pasted CNRs get their court records in the background, without a push', async ({ page, phone, advocate }) => {
  const cnr = await createCourtRecord();
  await openApp(page, advocate);
  await openTab(phone, 'Settings');
  await pressButton(phone, 'Import cases');

  await openTab(phone, 'Paste text');
  await phone.getByRole('textbox', { name: 'Text with CNRs' }).fill(`Madam, my CNR is ${cnr.toLowerCase()}. Ramesh 9000000001`);
  await pressButton(phone, 'Find cases');
  await pressButton(phone, 'Import 1 case');
  await pressButton(phone, 'See my cases');
  await runJob('refresh_cases');

  await expect(getCaseRows(phone, 'Kavitha Shetty')).toBeVisible();
  expect(await listMessages('push', advocate.email)).toEqual([]);
});

test('a different date after the same hearing is used when the advocate chooses it', async ({ page, phone, advocate }) => {
  const courtCase = await advocate.addCase();
  await openApp(page, advocate);
  await chooseMenuItem(phone, 'Cases menu', 'Import cases');

  await chooseImportFile(phone, buildMyCasesFile([buildEntry({ cino: courtCase.cnr, date_next_list: getDateFromToday(30) })]));
  await expect(phone.getByText('There is nothing to add or update.')).toBeVisible();
  await phone.getByRole('switch', { name: 'Use the file’s dates' }).click();
  await pressButton(phone, 'Import 1 case');

  await expect(phone.getByRole('heading', { name: '1 case imported' })).toBeVisible();
  expect(await advocate.getCase(courtCase.id)).toMatchObject({ nextHearing: getDateFromToday(30), dateChanged: false });
});

test('a file without a CNR gets a message that names the cause', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await pressButton(phone, 'Import from the eCourts app');

  await chooseImportFile(phone, buildFile('clients.csv', 'Name,Mobile\nRamesh,9000000001'));

  await expect(phone.getByText('No CNR was found.')).toBeVisible();
});

test('the exported spreadsheet imports into another account', async ({ page, phone, advocate, secondPage }) => {
  const colleague = await signInToApi();
  const secondPhone = getPhone(secondPage);
  const { cnr } = await advocate.addCase({ nextHearing: getDateFromToday(0) });
  await openApp(page, advocate);
  await chooseMenuItem(phone, 'Cases menu', 'Export cases');
  await phone.getByRole('radio', { name: 'Spreadsheet' }).click();
  await pressButton(phone, 'Export 1 case');
  const spreadsheet = await downloadSharedFile(page, /\.xlsx$/);

  await openApp(secondPage, colleague);
  await pressButton(secondPhone, 'Import from the eCourts app');
  await chooseImportFile(secondPhone, buildFile('Cases.xlsx', spreadsheet));
  await pressButton(secondPhone, 'Import 1 case');

  await expect(secondPhone.getByRole('heading', { name: '1 case imported' })).toBeVisible();
  await expect(secondPhone.getByLabel('Rejected: 0')).toBeVisible();
  expect(await colleague.listCases()).toMatchObject([{ cnr }]);
});
