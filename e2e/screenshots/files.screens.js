const { MEGABYTE, ORDER_FIELDS, UPLOAD_ROUTE, openCaseTab, pickFile } = require('../support/files');
const { getCaseRows, openApp, openCase, openTab, pressButton, setOffline } = require('../support/preview');
const { updateCourtRecord } = require('../support/server');
const { expect, test } = require('../support/test');
const { captureScreen, getSeededAdvocate } = require('./capture');

const LONG_NAME = 'CERTIFIED COPY OF THE REGISTERED PARTITION DEED ವಿಭಾಗ ಪತ್ರ DATED 14-06-1998 WITH SCHEDULES.docx';

const buildFile = (name, sizeBytes) => ({ name, buffer: Buffer.alloc(Math.round(sizeBytes)) });

const captureWhenVisible = async (page, locator, name) => {
  await expect(locator).toBeVisible();
  await captureScreen(page, name);
};

const limitThroughput = async (page, bytesPerSecond) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const conditions = { offline: false, latency: 0, uploadThroughput: bytesPerSecond, downloadThroughput: bytesPerSecond };
  await session.send('Network.emulateNetworkConditions', conditions);
};

test('judgments', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await openTab(phone, 'Judgments');
  const rows = phone.getByTestId('judgment-list').getByRole('button');
  await rows.first().click();
  await captureWhenVisible(page, phone.getByText('Page 1 of 2'), 'judgment-pdf');
  await pressButton(phone, 'Back');
  await captureScreen(page, 'judgments');

  await setOffline(page, true);
  await openTab(phone, 'Final');
  await captureScreen(page, 'judgments-final-offline');
  await rows.filter({ hasNotText: 'On this phone' }).first().click();
  await captureWhenVisible(page, phone.getByText('Not on this phone yet'), 'judgment-offline');
});

test('judgment states', async ({ page, phone, advocate }) => {
  await openApp(page, advocate);
  await openTab(phone, 'Judgments');
  await captureWhenVisible(page, phone.getByText('No judgments yet'), 'judgments-empty');

  const { cnr } = await advocate.addCase(ORDER_FIELDS);
  await openCaseTab(page, phone, advocate, 'Judgments');
  await captureScreen(page, 'case-judgments');
  await updateCourtRecord(cnr, { failure: 'unavailable' });
  await getCaseRows(phone, 'Order on I.A. 2').click();
  await captureWhenVisible(page, phone.getByText('Get it on eCourts'), 'judgment-source-down');

  await page.route('**/fetch', (route) => route.fulfill({ status: 404, json: { code: 'order_not_uploaded' } }));
  await pressButton(phone, 'Retry');
  await captureWhenVisible(page, phone.getByText('Not uploaded by the court yet'), 'judgment-not-uploaded');
});

test('files', async ({ page, phone }) => {
  await openCaseTab(page, phone, await getSeededAdvocate(), 'Files');
  await getCaseRows(phone, 'Survey sketch.png').click();
  const picture = phone.getByLabel('Survey sketch.png', { exact: true });
  await captureWhenVisible(page, picture, 'file-image');
  await picture.dblclick({ force: true });
  await captureScreen(page, 'file-image-zoomed');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Options for Plaint.pdf');
  await captureScreen(page, 'files-menu');
  await phone.getByRole('menuitem', { name: 'Delete' }).click();
  await captureScreen(page, 'files-delete');
  await pressButton(phone, 'Cancel');

  await page.route(UPLOAD_ROUTE, (route) => route.abort());
  await pickFile(page, phone, buildFile(LONG_NAME, 0.6 * MEGABYTE));
  await captureWhenVisible(page, phone.getByText('Upload failed.'), 'files-failed');
  await getCaseRows(phone, 'CERTIFIED COPY').click();
  await captureWhenVisible(page, phone.getByText('Open in another app'), 'file-other');

  await page.reload();
  await openTab(phone, 'Shared');
  await openCase(phone, 'C.C. 88/2025');
  await openTab(phone, 'Files');
  await captureScreen(page, 'files-read-only');
});

test('file transfers', async ({ page, phone, advocate }) => {
  await advocate.addCase();
  await openCaseTab(page, phone, advocate, 'Files');
  await captureScreen(page, 'files-empty');
  await pressButton(phone, 'Take photo');
  await pressButton(phone, 'Deny');
  await captureScreen(page, 'files-camera-denied');
  await pressButton(phone, 'Cancel');
  await pickFile(page, phone, buildFile('Paper book.pdf', 26 * MEGABYTE));
  await captureWhenVisible(page, phone.getByText('This file is larger than 25 MB.'), 'files-too-large');

  await limitThroughput(page, MEGABYTE / 2);
  await pickFile(page, phone, buildFile('Sale deed 2019.pdf', 8.2 * MEGABYTE));
  await pickFile(page, phone, buildFile('Order sheet photo.jpg', 1.4 * MEGABYTE));
  await captureWhenVisible(page, phone.getByText(/Uploading · [2-7]/), 'files-uploading');

  await expect(phone.getByText('· On this phone')).toHaveCount(2, { timeout: 60_000 });
  await page.evaluate(() => caches.delete('files'));
  await getCaseRows(phone, 'Sale deed 2019.pdf').click();
  await captureWhenVisible(page, phone.getByText(/\d\d%/), 'file-downloading');
});
