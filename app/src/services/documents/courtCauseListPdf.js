import { formatCaseNumber, formatParties } from '../../utils/caseText';
import { formatDate, formatInstant } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { buildStageCell } from './caseCells';
import { html } from './html';
import { addCaptions, buildPageSource, buildTable } from './pageLayout';

const TITLES = { civil: 'Civil cause list', criminal: 'Criminal cause list' };

const COLUMNS = [
  { title: 'No.', widthPercent: 6, buildCell: (row) => row.itemNumber },
  { title: 'Case no.', widthPercent: 18, buildCell: (row) => addCaptions(formatCaseNumber(row), row.match?.label) },
  { title: 'Parties', widthPercent: 34, buildCell: formatParties },
  { title: 'Advocates', widthPercent: 21, buildCell: (row) => row.advocates.map((name) => html`<div>${name}</div>`) },
  { title: 'Stage', widthPercent: 21, buildCell: (row) => buildStageCell(row.purpose) },
];

/** A list read from the portal has no `kind` or `establishment`, and can lack its `court` and `date`. */
export const buildCourtCauseListPdf = ({ court, establishment, kind, date, fetchedAt, rows }, advocateName) => {
  const title = TITLES[kind] ?? 'Court cause list';
  return {
    kind: 'court-cause-list',
    name: joinParts([title, date, court], ' '),
    html: buildPageSource({
      title,
      subtitle: html`<b>${joinParts([court, establishment])}</b>
        <div>${joinParts([date && formatDate(date, 'dddd, D MMMM YYYY'), formatCount(rows.length, 'case')])}</div>`,
      advocateName,
      content: buildTable(COLUMNS, rows, (row) => row.match !== null),
      footnote: `Fetched from eCourts on ${formatInstant(fetchedAt)}.`,
    }),
  };
};
