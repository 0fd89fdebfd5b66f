import { listExportCases } from '../../database/caseExport';
import { getToday } from '../../utils/dates';
import { buildCaseExportHtml } from './caseExportPdf';
import { buildCaseExportWorkbook } from './caseExportSpreadsheet';
import { addSchedule } from './caseSchedule';

const listExportRows = async (database, filter) => {
  const today = getToday();
  return (await listExportCases(database, filter)).map((courtCase) => addSchedule(courtCase, today));
};

export const buildCaseExportPdf = async (database, filter, advocateName) => ({
  kind: 'case-export-pdf',
  name: `Cases ${getToday()}`,
  orientation: 'landscape',
  html: buildCaseExportHtml(await listExportRows(database, filter), filter, advocateName),
});

export const buildCaseExportSpreadsheet = async (database, filter) => ({
  kind: 'case-export-spreadsheet',
  name: `Cases ${getToday()}`,
  base64: await buildCaseExportWorkbook(await listExportRows(database, filter)),
});
