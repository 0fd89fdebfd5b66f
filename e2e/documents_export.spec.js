const { getDateFromToday } = require('./support/dates');
const { MARKUP_PARTIES, readSharedPdf, readSharedSpreadsheet } = require('./support/documents');
const { chooseMenuItem, getCaseRows, openApp, openCase, pressButton, setOffline } = require('./support/preview');
const { expect, test } = require('./support/test');

// West of UTC, a date that is converted in the phone's time zone falls on the previous day.
test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(({ advocate }) => advocate.sendRequest('PUT', '/me', { name: 'Farah Khan' }));

/** Adds five cases, of which 11 and 12 are listed this week, and opens Export offline. */
const openExportOfFiveCases = async (page, phone, advocate) => {
  const daysUntilSunday = (7 - new Date(getDateFromToday(0)).getUTCDay()) % 7;
  await advocate.addCase({ reg_no: '11', nextHearing: getDateFromToday(0), ...MARKUP_PARTIES });
  await advocate.addCase({ reg_no: '12', nextHearing: getDateFromToday(daysUntilSunday), pet_name: 'ಲಕ್ಷ್ಮಮ್ಮ' });
  await advocate.addCase({ reg_no: '13', nextHearing: getDateFromToday(daysUntilSunday + 1) });
  await advocate.addCase({ reg_no: '14', nextHearing: getDateFromToday(40) });
  await advocate.addCase({ reg_no: '15', nextHearing: getDateFromToday(daysUntilSunday - 7) });
  await openApp(page, advocate);
  await expect(getCaseRows(phone, '/2022')).toHaveCount(5);
  await setOffline(page, true);
  await chooseMenuItem(phone, 'Cases menu', 'Export cases');
};

test('the PDF of this week has only this week’s cases', async ({ page, phone, advocate }) => {
  await openExportOfFiveCases(page, phone, advocate);

  await pressButton(phone, 'Export 2 cases');

  const [text] = await readSharedPdf(page, /^Cases/);
  expect(text.match(/\d\d\/2022/g)).toEqual(['11/2022', '12/2022']);
  expect(text).toContain('<img src=x onerror=alert(1)> vs =1+1');
});

test('the spreadsheet of this week has only this week’s cases, as text and date cells', async ({ page, phone, advocate }) => {
  await openExportOfFiveCases(page, phone, advocate);

  await phone.getByRole('radio', { name: 'Spreadsheet' }).click();
  await pressButton(phone, 'Export 2 cases');

  const { rows } = await readSharedSpreadsheet(page);
  expect(rows).toMatchObject([
    {
      'Case no.': { v: 'O.S. 11/2022' },
      Petitioner: { t: 's', v: '<img src=x onerror=alert(1)>' },
      Respondent: { t: 's', v: '=1+1' },
      'Filing date': { t: 'n', v: 44726, w: '14 Jun 2022' },
    },
    { 'Case no.': { v: 'O.S. 12/2022' }, Petitioner: { v: 'ಲಕ್ಷ್ಮಮ್ಮ' } },
  ]);
});

test('the case report has the hearing’s business and no private note, offline too', async ({ page, phone, advocate }) => {
  const { id, lastHearingDate } = await advocate.addCase({ business: 'PW1 examined in chief.', ...MARKUP_PARTIES });
  await advocate.sendRequest('PUT', `/cases/${id}/notes/${lastHearingDate}`, { text: 'Fees are unpaid', updatedAt: new Date().toISOString() });
  await expect.poll(async () => (await advocate.getCase(id)).hearings[0].business).toBe('PW1 examined in chief.');
  await openApp(page, advocate);
  await openCase(phone, '448/2022');
  await setOffline(page, true);

  await pressButton(phone, 'Report PDF');

  const [text] = await readSharedPdf(page, 'Case report O.S. 448-2022.pdf');
  expect(text).toContain('PW1 examined in chief.');
  expect(text).toContain('<img src=x onerror=alert(1)> vs =1+1');
  expect(text).not.toContain('Fees are unpaid');
});
