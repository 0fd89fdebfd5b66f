const { getDateFromToday } = require('./support/dates');
const { MARKUP_PARTIES, chooseDirectoryOption, chooseSeniorCivilEstablishment, openCourtPicker, readSharedPdf } = require('./support/documents');
const { getCaseRows, openApp, openTab, pressButton, setOffline } = require('./support/preview');
const { expect, test } = require('./support/test');

test('today’s personal cause list is a PDF of exactly today’s two cases, offline too', async ({ page, phone, advocate }) => {
  await advocate.addCase({ reg_no: '11', nextHearing: getDateFromToday(0) });
  await advocate.addCase({ reg_no: '12', nextHearing: getDateFromToday(0), ...MARKUP_PARTIES });
  await advocate.addCase({ reg_no: '13', nextHearing: getDateFromToday(1) });
  await openApp(page, advocate);
  await expect(getCaseRows(phone, '/2022')).toHaveCount(3);
  await setOffline(page, true);

  await openTab(phone, 'Cause lists');
  await pressButton(phone, 'Share PDF');
  await phone.getByRole('textbox', { name: 'Name' }).fill('Farah Khan');
  await pressButton(phone, 'Save');

  const [text] = await readSharedPdf(page, `Cause list ${getDateFromToday(0)}.pdf`);
  expect(text.match(/\d\d\/2022/g)).toEqual(['11/2022', '12/2022']);
  expect(text).toContain('Farah Khan');
  expect(text).toContain('<img src=x onerror=alert(1)> vs =1+1');
});

test('a court’s cause list marks the advocate’s case on screen and in the PDF', async ({ page, phone, advocate }) => {
  await advocate.sendRequest('PUT', '/me', { name: 'Farah Khan' });
  await advocate.addCase({ reg_no: '77', nextHearing: getDateFromToday(0), est_code: 'KAMS02', court_no: '2', ci_cri: '2', ...MARKUP_PARTIES });
  await openApp(page, advocate);
  await expect(getCaseRows(phone, '77/2022')).toHaveCount(1);

  await openCourtPicker(phone);
  await chooseSeniorCivilEstablishment(phone);
  await chooseDirectoryOption(phone, 'Court', 'Court 2');
  await pressButton(phone, 'Show cause list');
  await pressButton(phone, 'Share PDF');

  await expect(getCaseRows(phone, 'Your case').first()).toContainText('O.S. 77/2022');
  const [text] = await readSharedPdf(page, /^Civil cause list/);
  expect(text).toContain('I Addl. Senior Civil Judge');
  expect(text.match(/\d+\/\d{4} Your case/g)).toEqual(['77/2022 Your case']);
  expect(text).toContain('<img src=x onerror=alert(1)> vs =1+1');
});
