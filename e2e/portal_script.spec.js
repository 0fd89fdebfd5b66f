const fs = require('node:fs');
const path = require('node:path');
const { buildPortalCommand, buildPortalScript } = require('../app/src/utils/portalScript');
const { API_URL } = require('./environment');
const { submitPortalForm } = require('./support/portal');
const { createCourtRecord } = require('./support/server');
const { expect, test } = require('./support/test');

const { COURT_SAMPLES_DIRECTORY } = process.env;

const formatPortalDate = (date) => date.split('-').reverse().join('-');

const waitForMessage = async (page, expectedType) =>
  (await page.waitForFunction((type) => window.postedMessages.find((message) => message.type === type), expectedType)).jsonValue();

/** Searches the synthetic portal with the injected script but without the app, and returns the script's result message. */
const searchWithScript = async (page, cnr) => {
  await page.goto(`${API_URL}/dev/portal/`);
  await page.evaluate(() => {
    window.postedMessages = [];
    window.ReactNativeWebView = { postMessage: (text) => window.postedMessages.push(JSON.parse(text)) };
  });
  await page.addScriptTag({ content: buildPortalScript(cnr) });
  await submitPortalForm(page, 'Search');
  return waitForMessage(page, 'result');
};

test('an order is read from the dialog that the portal uses on a tablet', async ({ page }) => {
  const cnr = await createCourtRecord({ interimorder: { sr_no1: { order_no: 1, order_date: '2024-08-05', order_details: 'Order' } } });
  await searchWithScript(page, cnr);

  await page.addScriptTag({ content: buildPortalCommand('openOrder', { kind: 'interim', date: '05-08-2024', ordinal: 1 }) });

  const { base64 } = await waitForMessage(page, 'order');
  expect(atob(base64)).toMatch(/^%PDF-/);
});

test('each captured case page gives the same record after the browser has parsed it, and all its links', async ({ page, advocate }) => {
  test.skip(!COURT_SAMPLES_DIRECTORY, 'COURT_SAMPLES_DIRECTORY is not set');
  const directory = path.join(COURT_SAMPLES_DIRECTORY, 'portal/cases');
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith('.html'));
  expect(fileNames).not.toEqual([]);

  for (const fileName of fileNames) {
    const cnr = path.parse(fileName).name;
    const capturedHtml = fs.readFileSync(path.join(directory, fileName), 'utf8');
    const expectedRecord = await advocate.sendRequest('POST', '/cases/preview', { cnr, pageHtml: capturedHtml });
    // The page of a masked case has no links.
    const { hearings, orders } = expectedRecord.petitioner === 'XXXXXXX' ? { hearings: [], orders: [] } : expectedRecord;
    await page.route(/searchByCNR/, (route) => route.fulfill({ json: { casetype_list: capturedHtml } }));

    const { pageHtml, businessDates } = await searchWithScript(page, cnr);
    await page.evaluate(() => {
      window.requestedOrders = new Set();
      window.displayPdf = (...orderArguments) => window.requestedOrders.add(orderArguments.join());
    });
    for (const { kind, date, sourceRef } of orders) {
      await page.addScriptTag({
        content: buildPortalCommand('openOrder', { kind, date: formatPortalDate(date), ordinal: sourceRef.split(':').pop() }),
      });
    }

    expect.soft(await advocate.sendRequest('POST', '/cases/preview', { cnr, pageHtml })).toEqual(expectedRecord);
    expect.soft(await page.evaluate(() => window.requestedOrders.size), fileName).toBe(orders.length);
    expect.soft(new Set(businessDates), fileName).toEqual(new Set(hearings.map(({ date }) => formatPortalDate(date))));
  }
});
