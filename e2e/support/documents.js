const fs = require('node:fs/promises');
const { readPdfPages, readSpreadsheet } = require('../../app/test/readDocuments');
const { getPanelItems, openTab, pressButton } = require('./preview');

/** Open API fields of two parties whose names look like HTML and like a formula. */
const MARKUP_PARTIES = { pet_name: '<img src=x onerror=alert(1)>', res_name: '=1+1' };

/** Waits for the app to share a file whose name matches `namePattern`, and returns its bytes. */
const downloadSharedFile = async (page, namePattern) => {
  const link = getPanelItems(page, 'Sent to other apps').getByRole('link', { name: namePattern });
  await link.waitFor({ timeout: 60_000 });
  const [download] = await Promise.all([page.waitForEvent('download'), link.click()]);
  return fs.readFile(await download.path());
};

const readSharedPdf = async (page, namePattern) => readPdfPages(await downloadSharedFile(page, namePattern));

const readSharedSpreadsheet = async (page) => readSpreadsheet(await downloadSharedFile(page, /\.xlsx$/));

const chooseDirectoryOption = async (phone, label, optionName) => {
  await phone.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await phone.getByRole('dialog').getByRole('button', { name: optionName }).click();
};

const openCourtPicker = async (phone) => {
  await openTab(phone, 'Cause lists');
  await openTab(phone, 'Court');
  await pressButton(phone, 'Choose a court');
};

/** Fills the court picker down to the establishment KAMS02. */
const chooseSeniorCivilEstablishment = async (phone) => {
  await chooseDirectoryOption(phone, 'State', 'Karnataka');
  await chooseDirectoryOption(phone, 'District', 'Mysuru');
  await chooseDirectoryOption(phone, 'Court complex', 'District Court Complex');
  await chooseDirectoryOption(phone, 'Establishment', 'Senior Civil Judge');
};

module.exports = {
  MARKUP_PARTIES,
  chooseDirectoryOption,
  chooseSeniorCivilEstablishment,
  downloadSharedFile,
  openCourtPicker,
  readSharedPdf,
  readSharedSpreadsheet,
};
