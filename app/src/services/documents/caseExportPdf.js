import { formatCaseNumber, formatCourt } from '../../utils/caseText';
import { formatDate, formatShortDate } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { buildOfficeTitleCell, buildStageCell, formatLastCheck, formatOptionalDate } from './caseCells';
import { html } from './html';
import { addCaptions, buildPageSource, buildTable } from './pageLayout';

const DATE_FIELD_LABELS = { nextHearing: 'Next hearing', filingDate: 'Filed' };

const buildNextDateCell = ({ nextDate, otherNextDate, statusText, decisionDate }) =>
  nextDate
    ? addCaptions(html`<b>${formatDate(nextDate)}</b>`, otherNextDate && `or ${formatDate(otherNextDate)}`)
    : addCaptions(statusText, formatOptionalDate(decisionDate));

const COLUMNS = [
  { title: 'No.', widthPercent: 4.5, buildCell: (row, index) => index + 1 },
  { title: 'File no.', widthPercent: 5.5, buildCell: (row) => row.officeFileNumber },
  { title: 'Case no.', widthPercent: 13, buildCell: (row) => addCaptions(html`<b>${formatCaseNumber(row)}</b>`, row.isFetched && row.cnr) },
  { title: 'Parties', widthPercent: 20, buildCell: buildOfficeTitleCell },
  { title: 'Court', widthPercent: 15, buildCell: formatCourt },
  { title: 'Stage', widthPercent: 14, buildCell: (row) => buildStageCell(row.status === 'disposed' ? row.disposal : row.nextPurpose) },
  { title: 'Filed on', widthPercent: 8.5, buildCell: (row) => formatOptionalDate(row.filingDate) },
  { title: 'Previous date', widthPercent: 8.5, buildCell: (row) => formatOptionalDate(row.previousDate) },
  { title: 'Next date', widthPercent: 11, buildCell: buildNextDateCell },
];

const formatFilter = ({ dateField, from, to, query }) => {
  const range = joinParts([from && `from ${formatShortDate(from)}`, to && `up to ${formatShortDate(to)}`], ' ');
  return joinParts([range && `${DATE_FIELD_LABELS[dateField]} ${range}`, query && `Containing “${query}”`]);
};

/** `rows` are results of `addSchedule`. */
export const buildCaseExportHtml = (rows, filter, advocateName) =>
  buildPageSource({
    title: 'List of cases',
    subtitle: joinParts([formatFilter(filter), formatCount(rows.length, 'case')]),
    advocateName,
    content: buildTable(COLUMNS, rows),
    footnote: formatLastCheck(rows),
  });
