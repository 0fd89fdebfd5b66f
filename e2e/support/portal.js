const { randomUUID } = require('node:crypto');
const { callApi, createCourtRecord, updateCourtRecord } = require('./server');
const { expect, test: baseTest } = require('./test');

const setCourtSourceEnabled = (isEnabled) => callApi('PUT', '/dev/court-source', { body: { isEnabled } });

/** Each of these tests starts on a server without a court source. Fixture teardown restores it, also after a failure. */
const test = baseTest.extend({
  disabledCourtSource: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      await setCourtSourceEnabled(false);
      await provide();
      await setCourtSourceEnabled(true);
    },
    { auto: true },
  ],
});

const getPortal = (page) => page.frameLocator('iframe[title="Web view"]').last();

/** Types the synthetic portal's CAPTCHA as the advocate would, and submits its form. */
const submitPortalForm = async (portal, buttonName) => {
  // The injected script sets this attribute, so the form is ready once it has it.
  await expect(portal.getByLabel('Enter Captcha')).toHaveAttribute('autocorrect', 'off');
  await portal.getByLabel('Enter Captcha').fill((await portal.locator('#captcha_image').textContent()).trim());
  await portal.getByRole('button', { name: buttonName }).click();
};

const submitCaptcha = (page, buttonName = 'Search') => submitPortalForm(getPortal(page), buttonName);

/** Stores a court record with one hearing for each date of `businessByDate`, oldest first, and returns its CNR. */
const createRecordWithHistory = async (businessByDate, recordFields) => {
  const dates = Object.keys(businessByDate);
  const rows = dates.map((date, index) => [
    `sr_no${index + 1}`,
    { business_date: date, hearing_date: dates[index + 1], purpose_of_listing: 'Evidence' },
  ]);
  const cnr = await createCourtRecord({ lastHearing: dates.at(-1), historyofcasehearing: Object.fromEntries(rows), ...recordFields });
  await updateCourtRecord(cnr, { business: businessByDate });
  return cnr;
};

/** Adds `cnr` to the account. Without a court source the case is pending fetch. */
const addCnr = (advocate, cnr) => advocate.sendRequest('POST', '/cases', { id: randomUUID(), cnr });

/** Adds a case that has its record, as `advocate.addCase` does on a server with a court source. */
const addFetchedCase = async (advocate, recordFields) => {
  await setCourtSourceEnabled(true);
  const courtCase = await advocate.addCase(recordFields);
  await setCourtSourceEnabled(false);
  return courtCase;
};

module.exports = { addCnr, addFetchedCase, createRecordWithHistory, getPortal, setCourtSourceEnabled, submitCaptcha, submitPortalForm, test };
