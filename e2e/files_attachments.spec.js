const { randomBytes } = require('node:crypto');
const { downloadSharedFile } = require('./support/documents');
const { MEGABYTE, UPLOAD_ROUTE, listPhoneFiles, openCaseTab, pickFile } = require('./support/files');
const { chooseMenuItem, getCaseRows, getPhone, openApp, openCase, openTab, pressButton, setOffline } = require('./support/preview');
const { signInToApi } = require('./support/server');
const { expect, test } = require('./support/test');

const NOTICE = { name: 'Notice.txt', buffer: Buffer.from('Legal notice') };

const listServerNames = async (advocate, caseId) => (await advocate.getCase(caseId)).attachments.map(({ name }) => name);

test('a 25 MB file reaches a second phone unchanged', async ({ page, phone, advocate, secondPage }) => {
  const buffer = randomBytes(25 * MEGABYTE);
  await advocate.addCase();
  await openCaseTab(page, phone, advocate, 'Files');

  await pickFile(page, phone, { name: 'ಕ್ರಯ ಪತ್ರ.zip', buffer });
  await expect(getCaseRows(phone, 'ಕ್ರಯ ಪತ್ರ.zip')).toContainText(/25\.0 MB · .* · On this phone/);
  await openCaseTab(secondPage, getPhone(secondPage), advocate, 'Files');
  await chooseMenuItem(getPhone(secondPage), 'Options for ಕ್ರಯ ಪತ್ರ.zip', 'Share');

  expect((await downloadSharedFile(secondPage, 'ಕ್ರಯ ಪತ್ರ.zip')).equals(buffer)).toBe(true);
});

test('a photo taken offline survives a restart, uploads on reconnect and gets a thumbnail', async ({ page, phone, advocate }) => {
  const { id: caseId } = await advocate.addCase();
  await openCaseTab(page, phone, advocate, 'Files');
  await setOffline(page, true);
  await pressButton(phone, 'Take photo');
  await pressButton(phone, 'Allow');
  await expect(phone.getByText('Waiting to upload')).toBeVisible();

  await page.reload();
  await openCase(phone, 'O.S. 448/2022');
  await openTab(phone, 'Files');
  await setOffline(page, false);

  await expect(phone.getByTestId('attachment-thumbnail')).toBeVisible();
  expect(await listServerNames(advocate, caseId)).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test('an upload whose response is lost is stored once', async ({ page, phone, advocate }) => {
  const { id: caseId } = await advocate.addCase();
  let uploadCount = 0;
  await page.route(UPLOAD_ROUTE, async (route) => {
    uploadCount += 1;
    await route.fetch();
    await route.abort();
  });
  await openCaseTab(page, phone, advocate, 'Files');

  await Promise.all([page.waitForEvent('requestfailed'), pickFile(page, phone, NOTICE)]);
  await setOffline(page, true);
  await setOffline(page, false);

  await expect(getCaseRows(phone, 'Notice.txt')).toContainText('· On this phone');
  expect(await listServerNames(advocate, caseId)).toEqual(['Notice.txt']);
  expect(uploadCount).toBe(1);
});

test('a file deleted offline leaves the phone at once and the server on reconnect', async ({ page, phone, advocate }) => {
  const { id: caseId } = await advocate.addCase();
  await openCaseTab(page, phone, advocate, 'Files');
  await pickFile(page, phone, NOTICE);
  await expect(phone.getByText('· On this phone')).toBeVisible();
  await setOffline(page, true);

  await chooseMenuItem(phone, 'Options for Notice.txt', 'Delete');
  await pressButton(phone, 'Delete file');

  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
  await setOffline(page, false);
  await expect.poll(() => listServerNames(advocate, caseId)).toEqual([]);
});

test('revoking a share removes its files from the phone of the fellow advocate', async ({ page, phone, advocate, secondPage }) => {
  const fellowAdvocate = await signInToApi();
  const fellowPhone = getPhone(secondPage);
  const { id: caseId } = await advocate.addCase();
  const share = await advocate.sendRequest('POST', `/cases/${caseId}/shares`, { kind: 'advocate', granteeEmail: fellowAdvocate.email });
  await openCaseTab(page, phone, advocate, 'Files');
  await pickFile(page, phone, NOTICE);
  await expect(phone.getByText('· On this phone')).toBeVisible();
  await openApp(secondPage, fellowAdvocate);
  await openTab(fellowPhone, 'Shared');
  await openCase(fellowPhone, 'O.S. 448/2022');
  await openTab(fellowPhone, 'Files');
  await getCaseRows(fellowPhone, 'Notice.txt').click();
  await expect.poll(() => listPhoneFiles(secondPage)).toEqual(['Notice.txt']);

  await advocate.sendRequest('DELETE', `/cases/${caseId}/shares/${share.id}`);

  await expect(fellowPhone.getByText('This file is no longer here')).toBeVisible();
  await expect.poll(() => listPhoneFiles(secondPage)).toEqual([]);
});
