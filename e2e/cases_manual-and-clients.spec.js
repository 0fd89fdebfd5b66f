const { getDateFromToday } = require('./support/dates');
const { fillFields, pickDate } = require('./support/forms');
const { chooseMenuItem, getCaseRows, openApp, openCase, openTab, pressButton, setOffline } = require('./support/preview');
const { createCourtRecord } = require('./support/server');
const { expect, test } = require('./support/test');

const MANUAL_CASE_FIELDS = { 'Case type': 'Arb.', Number: '7', Year: '2026', Court: 'Sole Arbitrator', Petitioner: 'Nandi Agencies' };

const addClient = async (phone) => {
  await openTab(phone, 'Clients');
  await pressButton(phone, 'Add client');
  await fillFields(phone, { Name: 'Farida Begum', Mobile: '+91 90000 00042' });
  await pressButton(phone, 'Save');
  await expect(phone.getByText('Client saved.')).toBeVisible();
};

test('manual cases added offline reach the server with their dates', async ({ page, phone, advocate }) => {
  const nextDate = getDateFromToday(5);
  await openApp(page, advocate);
  await pressButton(phone, 'Add a case without a CNR');
  await setOffline(page, true);
  await fillFields(phone, MANUAL_CASE_FIELDS);
  await pickDate(phone, 'Next date', nextDate);
  await pressButton(phone, 'Save and add another');
  await expect(phone.getByRole('textbox', { name: 'Case type' })).toBeEmpty();
  await fillFields(phone, { 'Case type': 'Arb.', Number: '8', Petitioner: 'Cauvery Mills' });
  await pressButton(phone, 'Save');

  await setOffline(page, false);

  const getDatesByNumber = async () =>
    Object.fromEntries((await advocate.listCases()).map((courtCase) => [courtCase.caseNumber, courtCase.effectiveNextHearing]));
  await expect.poll(getDatesByNumber).toEqual({ 7: nextDate, 8: null });
});

test('a manual case can be marked disposed', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await pressButton(phone, 'Add a case without a CNR');
  await fillFields(phone, MANUAL_CASE_FIELDS);
  await pressButton(phone, 'Save');

  await chooseMenuItem(phone, 'Case menu', 'Mark disposed');

  await expect.poll(() => advocate.listCases()).toMatchObject([{ status: 'disposed' }]);
});

test('linking a CNR to a manual case keeps its client', async ({ page, phone, advocate }) => {
  const cnr = await createCourtRecord();
  await openApp(page, advocate);
  await pressButton(phone, 'Add a case without a CNR');
  await fillFields(phone, MANUAL_CASE_FIELDS);
  await pressButton(phone, 'Save');
  await addClient(phone);

  await chooseMenuItem(phone, 'Case menu', 'Link a CNR');
  await fillFields(phone, { 'CNR number': cnr });
  await expect(phone.getByText('On record')).toBeVisible();
  await pressButton(phone, 'Link CNR');

  await expect.poll(() => advocate.listCases()).toMatchObject([{ cnr, caseNumber: '448', clients: [{ mobile: '9000000042' }] }]);
});

test('a file number saved from the unsaved-changes prompt is searchable offline', async ({ page, phone, advocate }) => {
  await advocate.addCase();
  await advocate.addCase({ reg_no: '19' });
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 19/2022');
  await setOffline(page, true);
  await chooseMenuItem(phone, 'Case menu', 'Edit case');
  await fillFields(phone, { 'File number': 'F-1065' });
  await pressButton(phone, 'Back');
  await pressButton(phone.getByRole('alertdialog'), 'Save');
  await expect(phone.getByText('Case saved.')).toBeVisible();
  await pressButton(phone, 'Back');

  await fillFields(phone, { 'Search cases': 'F-1065' });

  await expect(getCaseRows(phone, '/2022')).toHaveText([/O\.S\. 19\/2022/]);
});

test('a rejected change is listed under Sync, and Retry sends it', async ({ page, phone, advocate }) => {
  const { id } = await advocate.addCase();
  await page.route('/api/cases/*/clients/*', (route) => route.fulfill({ status: 400, json: { code: 'invalid', detail: 'Rejected.' } }), { times: 1 });
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await addClient(phone);
  await pressButton(phone, 'Back');
  await openTab(phone, 'Settings');
  await phone.getByRole('button', { name: '1 change couldn’t be synced' }).click();

  await pressButton(phone, 'Retry');

  await expect(phone.getByText('No changes waiting')).toBeVisible();
  expect((await advocate.getCase(id)).clients).toHaveLength(1);
});
