const { getDateFromToday } = require('./dates');
const { pressButton } = require('./preview');
const { generateCnr } = require('./server');

/** Returns a pending case as the official app exports it. `fields` override its keys. */
const buildEntry = (fields) => ({
  cino: generateCnr(),
  type_name: 'O.S.',
  reg_no: 448,
  reg_year: 2022,
  petparty_name: 'Kavitha Shetty',
  resparty_name: 'Prakash Builders',
  court_no_desg_name: 'II Addl. Senior Civil Judge',
  date_last_list: getDateFromToday(-20),
  date_next_list: getDateFromToday(10),
  purpose_name: 'Evidence',
  ...fields,
});

const buildFile = (name, content) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });

const buildMyCasesFile = (entries) => buildFile('myCases.txt', JSON.stringify(entries.map((entry) => JSON.stringify(entry))));

const chooseImportFile = async (phone, file) => {
  const [fileChooser] = await Promise.all([phone.page().waitForEvent('filechooser'), pressButton(phone, 'Choose file')]);
  await fileChooser.setFiles(file);
};

module.exports = { buildEntry, buildFile, buildMyCasesFile, chooseImportFile };
