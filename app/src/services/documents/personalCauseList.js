import { listCasesOnDay } from '../../database/agenda';
import { readLocalCases } from '../../database/cases';
import { formatCaseNumber, formatCaseTitle, formatCourt } from '../../utils/caseText';
import { formatDate } from '../../utils/dates';
import { getListedDates, isNextDate } from '../../utils/effectiveNextHearing';
import { getListedPurpose } from '../../utils/listedPurpose';
import { formatCount, joinParts } from '../../utils/text';
import { buildOfficeTitleCell, buildStageCell, formatLastCheck, formatOptionalDate } from './caseCells';
import { html } from './html';
import { addCaptions, buildPageSource, buildTable } from './pageLayout';

const UNCONFIRMED_DATE_TEXT = 'Date to be confirmed';

const COLUMNS = [
  { title: 'No.', widthPercent: 3.5, buildCell: (entry) => entry.itemNumber },
  { title: 'File no.', widthPercent: 6.5, buildCell: (entry) => entry.officeFileNumber },
  { title: 'Previous date', widthPercent: 9, buildCell: (entry) => formatOptionalDate(entry.previousDate) },
  { title: 'Court', widthPercent: 19, buildCell: formatCourt },
  { title: 'Case no.', widthPercent: 12, buildCell: (entry) => html`<b>${formatCaseNumber(entry)}</b>` },
  { title: 'Parties', widthPercent: 24, buildCell: buildOfficeTitleCell },
  {
    title: 'Stage',
    widthPercent: 15,
    buildCell: (entry) => addCaptions(buildStageCell(entry.listedFor), entry.isDateUnconfirmed && UNCONFIRMED_DATE_TEXT),
  },
  { title: 'Next date', widthPercent: 11, buildCell: () => html`<div class="blank"></div>` },
];

const getPreviousDate = (courtCase, date) => {
  const earlierDates = getListedDates(courtCase).filter((listedDate) => listedDate < date && !isNextDate(courtCase, listedDate));
  return earlierDates.sort().at(-1) ?? null;
};

const buildEntry = (courtCase, date, itemNumber) => ({
  ...courtCase,
  itemNumber,
  previousDate: getPreviousDate(courtCase, date),
  listedFor: getListedPurpose(courtCase, date),
  isDateUnconfirmed: courtCase.nextDateSource === 'conflict' && isNextDate(courtCase, date),
});

/** Returns `{ date, entries }`: the diary's cases of that day, each with `itemNumber`, `previousDate`, `listedFor` and `isDateUnconfirmed`. */
export const getPersonalCauseList = (database, { date }) =>
  database.transaction(async (tx) => {
    const caseIds = (await listCasesOnDay(tx, { date })).map(({ id }) => id);
    const casesById = new Map((await readLocalCases(tx, caseIds)).map((courtCase) => [courtCase.id, courtCase]));
    return { date, entries: caseIds.map((caseId, index) => buildEntry(casesById.get(caseId), date, index + 1)) };
  });

export const buildPersonalCauseListPdf = ({ date, entries }, advocateName) => ({
  kind: 'personal-cause-list',
  name: `Cause list ${date}`,
  orientation: 'landscape',
  html: buildPageSource({
    title: 'Cause list',
    subtitle: joinParts([formatDate(date, 'dddd, D MMMM YYYY'), formatCount(entries.length, 'case')]),
    advocateName,
    content: buildTable(COLUMNS, entries),
    footnote: formatLastCheck(entries),
  }),
});

const formatTextEntry = (entry, index, entries) => {
  const isFirstOfCourt = index === 0 || formatCourt(entry) !== formatCourt(entries[index - 1]);
  const lines = [
    isFirstOfCourt && `*${formatCourt(entry) || 'Court not recorded'}*`,
    `${entry.itemNumber}. ${joinParts([formatCaseNumber(entry), entry.officeFileNumber && `File ${entry.officeFileNumber}`])}`,
    formatCaseTitle(entry),
    joinParts([entry.listedFor, entry.isDateUnconfirmed && UNCONFIRMED_DATE_TEXT]),
  ];
  return joinParts(lines, '\n');
};

/** Returns the list as a message, grouped by court. WhatsApp shows text between asterisks in bold. */
export const buildPersonalCauseListText = ({ date, entries }) =>
  [`*Cause list for ${formatDate(date)}*\n${formatCount(entries.length, 'case')}`, ...entries.map(formatTextEntry)].join('\n\n');
