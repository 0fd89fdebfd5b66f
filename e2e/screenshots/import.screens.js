const path = require('node:path');
const { getDateFromToday } = require('../support/dates');
const { buildEntry, buildFile, buildMyCasesFile, chooseImportFile } = require('../support/import');
const { chooseMenuItem, openApp, openCase, openTab, pressButton, setOffline } = require('../support/preview');
const { generateCnr } = require('../support/server');
const { expect, test } = require('../support/test');
const { captureScreen } = require('./capture');

const { COURT_SAMPLES_DIRECTORY } = process.env;

test('import a file', async ({ page, phone, advocate }) => {
  const movedCase = await advocate.addCase();
  const disposedCase = await advocate.addCase({ reg_no: '93', pet_name: 'Lakshmi Devi', res_name: 'Sunrise Insurance' });
  await openApp(page, advocate);
  await chooseMenuItem(phone, 'Cases menu', 'Import cases');
  await captureScreen(page, 'import');

  await setOffline(page, true);
  await captureScreen(page, 'import-offline');
  await setOffline(page, false);

  await chooseImportFile(phone, buildFile('clients.csv', 'Name,Mobile'));
  await expect(phone.getByText('No CNR was found.')).toBeVisible();
  await captureScreen(page, 'import-error');

  const entries = [
    buildEntry({ cino: movedCase.cnr, date_next_list: getDateFromToday(31) }),
    buildEntry({ cino: disposedCase.cnr, disp_name: 'DECREED' }),
    buildEntry({ cino: 'KAMS0200044820' }),
    ...[11, 12, 13].map((number) => buildEntry({ reg_no: number })),
  ];
  await chooseImportFile(phone, buildMyCasesFile(entries));
  await expect(phone.getByText('Different dates')).toBeVisible();
  await captureScreen(page, 'import-date-conflicts');

  await pressButton(phone, 'Import 3 cases');
  await expect(phone.getByText('3 cases imported')).toBeVisible();
  await captureScreen(page, 'import-result');
});

test('import pasted text', async ({ page, phone, advocate }) => {
  const cnr = generateCnr();
  await openApp(page, advocate);
  await pressButton(phone, 'Import from the eCourts app');
  await openTab(phone, 'Paste text');
  await captureScreen(page, 'import-text');

  await phone.getByRole('textbox', { name: 'Text with CNRs' }).fill(`${cnr}\nKAMS02000448202\n${generateCnr()}\nKAMS020004482O22`);
  await pressButton(phone, 'Find cases');
  await expect(phone.getByLabel('Rejected: 2')).toBeVisible();
  await captureScreen(page, 'import-rejected-rows');

  await pressButton(phone, 'Import 2 cases');
  await pressButton(phone, 'See my cases');
  await captureScreen(page, 'import-pending-cases');

  await chooseMenuItem(phone, 'Cases menu', 'Import cases');
  await chooseImportFile(phone, buildFile('cases.csv', cnr));
  await expect(phone.getByText('Nothing new to import')).toBeVisible();
  await captureScreen(page, 'import-unchanged');
});

test('import a real export', async ({ page, phone, advocate }) => {
  test.skip(!COURT_SAMPLES_DIRECTORY, 'COURT_SAMPLES_DIRECTORY is not set');
  // The export's next dates are upcoming on this day.
  await page.clock.install({ time: new Date('2025-08-18T09:00+05:30') });
  await openApp(page, advocate);
  await pressButton(phone, 'Import from the eCourts app');
  await chooseImportFile(phone, path.join(COURT_SAMPLES_DIRECTORY, 'imports/myCases.txt'));
  await expect(phone.getByLabel('New: 120')).toBeVisible();
  await captureScreen(page, 'import-real-preview');

  await pressButton(phone, 'Import 120 cases');
  await pressButton(phone, 'See my cases');
  await captureScreen(page, 'import-real-cases');
  await phone.getByRole('radio', { name: 'Disposed 60' }).click();
  await captureScreen(page, 'import-real-disposed');
  await openTab(phone, 'Diary');
  await captureScreen(page, 'import-real-diary');
  await openCase(phone, '/2021');
  await captureScreen(page, 'import-real-case');
});
