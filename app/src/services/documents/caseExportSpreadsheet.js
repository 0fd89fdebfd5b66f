import { formatCaseNumber, formatPartyName } from '../../utils/caseText';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNIX_EPOCH_DATE_SERIAL = 25569;
const MAX_CELL_LENGTH = 32767;

// A cell of type "s" is text even when it starts with "=".
const buildTextCell = (text) => (text ? { t: 's', v: text.slice(0, MAX_CELL_LENGTH) } : null);

// The day number is computed in UTC, because xlsx converts a Date in the phone's time zone, which can give the previous day.
const buildDateCell = (date) => (date ? { t: 'n', v: Date.parse(date) / DAY_MS + UNIX_EPOCH_DATE_SERIAL, z: 'dd mmm yyyy' } : null);

const buildPartiesCell = (name, additionalNames) => buildTextCell([name, ...additionalNames].map(formatPartyName).join('; '));

// `width` is in characters.
const COLUMNS = [
  { title: 'Case no.', width: 20, buildCell: (row) => buildTextCell(formatCaseNumber(row)) },
  { title: 'CNR', width: 21, buildCell: (row) => buildTextCell(row.cnr) },
  { title: 'Petitioner', width: 32, buildCell: (row) => buildPartiesCell(row.petitioner, row.additionalPetitioners) },
  { title: 'Respondent', width: 32, buildCell: (row) => buildPartiesCell(row.respondent, row.additionalRespondents) },
  { title: 'Next date', width: 13, buildCell: (row) => buildDateCell(row.nextDate) },
  { title: 'Other date', width: 13, buildCell: (row) => buildDateCell(row.otherNextDate) },
  { title: 'Previous date', width: 15, buildCell: (row) => buildDateCell(row.previousDate) },
  { title: 'Status', width: 14, buildCell: (row) => buildTextCell(row.statusText) },
  { title: 'Stage', width: 22, buildCell: (row) => buildTextCell(row.nextPurpose) },
  { title: 'Court', width: 36, buildCell: (row) => buildTextCell(row.court) },
  { title: 'Establishment', width: 36, buildCell: (row) => buildTextCell(row.establishment) },
  { title: 'District', width: 16, buildCell: (row) => buildTextCell(row.district) },
  { title: 'State', width: 16, buildCell: (row) => buildTextCell(row.state) },
  { title: 'Filing date', width: 13, buildCell: (row) => buildDateCell(row.filingDate) },
  { title: 'Decision date', width: 15, buildCell: (row) => buildDateCell(row.decisionDate) },
  { title: 'Disposal', width: 24, buildCell: (row) => buildTextCell(row.disposal) },
  { title: 'File no.', width: 10, buildCell: (row) => buildTextCell(row.officeFileNumber) },
  { title: 'Label', width: 24, buildCell: (row) => buildTextCell(row.label) },
  { title: 'Appearing for', width: 16, buildCell: (row) => buildTextCell(row.representedParty) },
  { title: 'Advocates', width: 30, buildCell: (row) => buildTextCell(row.advocates.join('; ')) },
  { title: 'Acts', width: 36, buildCell: (row) => buildTextCell(row.acts.join('; ')) },
  { title: 'FIR', width: 26, buildCell: (row) => buildTextCell(row.fir) },
  { title: 'Shared by', width: 20, buildCell: (row) => buildTextCell(row.role === 'advocate' ? row.ownerName : '') },
];

/** Returns an .xlsx file in Base64. `rows` are results of `addSchedule`. */
export const buildCaseExportWorkbook = async (rows) => {
  // Evaluating xlsx is too slow for the app's start-up.
  const { utils, write } = await import('xlsx');
  const cells = rows.map((row) => COLUMNS.map(({ buildCell }) => buildCell(row)));
  const sheet = utils.aoa_to_sheet([COLUMNS.map(({ title }) => title), ...cells], { dense: true });
  sheet['!cols'] = COLUMNS.map(({ width }) => ({ wch: width }));
  sheet['!autofilter'] = { ref: sheet['!ref'] };

  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, sheet, 'Cases');
  // iOS previews and Numbers need the shared string table.
  return write(workbook, { type: 'base64', bookType: 'xlsx', bookSST: true, compression: true });
};
