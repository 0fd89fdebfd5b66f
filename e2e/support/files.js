const fs = require('node:fs/promises');
const { expect, test } = require('@playwright/test');
const { openApp, openCase, openTab, pressButton } = require('./preview');

const MEGABYTE = 1024 * 1024;
const UPLOAD_ROUTE = '**/api/cases/*/files';

/** Open API fields of a case with one interim order and one final order. */
const ORDER_FIELDS = {
  interimorder: { sr_no1: { order_no: 1, order_date: '2024-08-05', order_details: 'Order on I.A. 2' } },
  finalorder: { sr_no1: { order_no: 2, order_date: '2025-03-04', order_details: 'Judgment and decree' } },
};

const openCaseTab = async (page, phone, advocate, tabName) => {
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await openTab(phone, tabName);
};

/** Chooses a file in the document picker. It goes through the disk, because Playwright passes a large buffer slowly. */
const pickFile = async (page, phone, { name, buffer }) => {
  const path = test.info().outputPath(name);
  await fs.writeFile(path, buffer);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(phone, 'Pick a file')]);
  await chooser.setFiles(path);
  await expect(phone.getByRole('button', { name: 'Pick a file' })).toHaveAttribute('aria-busy', 'false');
};

/** Returns the names of all files that the preview's file system holds. */
const listPhoneFiles = (page) =>
  page.evaluate(async () => {
    const requests = await (await caches.open('files')).keys();
    return requests.map(({ url }) => decodeURIComponent(url.split('/').at(-1)));
  });

module.exports = { MEGABYTE, ORDER_FIELDS, UPLOAD_ROUTE, listPhoneFiles, openCaseTab, pickFile };
