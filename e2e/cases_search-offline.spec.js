const fs = require('node:fs');
const path = require('node:path');
const { chooseMenuItem, getCaseRows, openApp, openCase, pressButton, setOffline } = require('./support/preview');
const { updateCourtRecord } = require('./support/server');
const { expect, test } = require('./support/test');

const { COURT_SAMPLES_DIRECTORY } = process.env;

const searchByRespondent = async (phone, query) => {
  await chooseMenuItem(phone, 'Search in: All fields', 'Respondent');
  await phone.getByRole('textbox', { name: 'Search cases' }).fill(query);
};

test('searching by respondent offline shows only the matching case', async ({ page, phone, advocate }) => {
  await advocate.addCase({ reg_no: '1', pet_name: 'Harish Gowda', res_name: 'Sunrise Insurance' });
  await advocate.addCase({ reg_no: '2', pet_name: 'Laxmi Traders', res_name: 'Harish Gowda' });
  await advocate.addCase({ reg_no: '3', pet_name: 'State', res_name: 'Imran Pasha' });
  await openApp(page, advocate);
  await expect(getCaseRows(phone, '/2022')).toHaveCount(3);
  await setOffline(page, true);

  await searchByRespondent(phone, 'harish');

  await expect(getCaseRows(phone, '/2022')).toHaveText([/O\.S\. 2\/2022/]);
});

test('a real Open API record is found and read after an offline restart', async ({ page, phone, advocate }) => {
  test.skip(!COURT_SAMPLES_DIRECTORY, 'COURT_SAMPLES_DIRECTORY is not set');
  const record = JSON.parse(fs.readFileSync(path.join(COURT_SAMPLES_DIRECTORY, 'open_api/cnr_ASKM019039952019.json'), 'utf8'));
  await updateCourtRecord(record.cino, { record });
  await openApp(page, advocate);
  await pressButton(phone, 'Add case by CNR');
  await phone.getByRole('textbox', { name: 'CNR number' }).fill(record.cino);
  await expect(phone.getByText('61 hearings, 6 orders')).toBeVisible();
  await pressButton(phone, 'Save');
  await expect(phone.getByRole('button', { name: 'Case menu' })).toBeVisible();

  await setOffline(page, true);
  await page.reload();
  await searchByRespondent(phone, record.res_name);
  await openCase(phone, '51/2019');

  await expect(phone.getByText('Tue, 3 Nov 2026')).toBeVisible();
});
