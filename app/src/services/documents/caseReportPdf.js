import { formatCaseNumber, formatCourt, formatParties, formatPartyName } from '../../utils/caseText';
import { formatDate, formatShortDate, getToday } from '../../utils/dates';
import { getUpcomingDate } from '../../utils/effectiveNextHearing';
import { joinParts } from '../../utils/text';
import { formatLastCheck, formatOptionalDate } from './caseCells';
import { html } from './html';
import { addCaptions, buildPageSource, buildTable } from './pageLayout';

const buildMultilineText = (text) => html`<span class="multiline">${text}</span>`;

const describeMissingBusiness = ({ isNotedByAdvocate, isBusinessFetched }) => {
  if (isNotedByAdvocate) return 'Dates as noted by the advocate.';
  return isBusinessFetched ? 'No business recorded by the court.' : 'Business not fetched from eCourts yet.';
};

const buildBusinessCell = (hearing) =>
  addCaptions(hearing.business ? buildMultilineText(hearing.business) : html`<i>${describeMissingBusiness(hearing)}</i>`, hearing.judge);

const HEARING_COLUMNS = [
  { title: 'No.', widthPercent: 5, buildCell: (hearing, index) => index + 1 },
  { title: 'Date', widthPercent: 15, buildCell: (hearing) => html`<b>${formatShortDate(hearing.date)}</b>` },
  { title: 'Business', widthPercent: 62, buildCell: buildBusinessCell },
  { title: 'Adjourned to', widthPercent: 18, buildCell: (hearing) => addCaptions(formatOptionalDate(hearing.nextDate), hearing.purpose) },
];

const buildPartyList = (names) =>
  html`<ol>
    ${names.filter(Boolean).map((name) => html`<li>${formatPartyName(name)}</li>`)}
  </ol>`;

const PARTY_COLUMNS = [
  { title: 'Petitioners', widthPercent: 50, buildCell: (courtCase) => buildPartyList([courtCase.petitioner, ...courtCase.additionalPetitioners]) },
  { title: 'Respondents', widthPercent: 50, buildCell: (courtCase) => buildPartyList([courtCase.respondent, ...courtCase.additionalRespondents]) },
];

/** Adds the days that only the advocate has recorded, which are the whole history of a manual case. */
const listHearings = ({ hearings, adjournments }) => {
  const notedHearings = adjournments
    .filter(({ kind, hearingDate }) => kind === 'heard' && !hearings.some(({ date }) => date === hearingDate))
    .map(({ hearingDate, nextDate }) => ({ date: hearingDate, nextDate, isNotedByAdvocate: true }));
  return [...hearings, ...notedHearings].sort((first, second) => first.date.localeCompare(second.date));
};

const formatNextDate = (courtCase) => {
  const upcomingDate = getUpcomingDate(courtCase, getToday());
  if (!upcomingDate) return 'Date awaited';
  return courtCase.nextDateSource === 'conflict' ? 'Date to be confirmed' : formatDate(upcomingDate);
};

const buildFactTable = (courtCase) => {
  const isPending = courtCase.status === 'pending';
  const facts = {
    Status: isPending ? 'Pending' : joinParts(['Disposed', courtCase.disposal]),
    'Next date': isPending && html`<b>${formatNextDate(courtCase)}</b>`,
    Stage: isPending && courtCase.stage,
    'Last hearing': formatOptionalDate(courtCase.lastHearingDate),
    'Decided on': formatOptionalDate(courtCase.decisionDate),
    'Filed on': formatOptionalDate(courtCase.filingDate),
    CNR: courtCase.cnr,
    Establishment: joinParts([courtCase.establishment, courtCase.state], ', '),
    FIR: courtCase.fir,
    Acts: courtCase.acts.length > 0 && buildMultilineText(courtCase.acts.join('\n')),
    Advocates: courtCase.advocates.join(', '),
  };
  const knownFacts = Object.entries(facts).filter(([, value]) => value);
  return html`<table>
    ${knownFacts.map(
      ([label, value]) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`
    )}
  </table>`;
};

const buildContent = (courtCase) => {
  const hearings = listHearings(courtCase);
  return html`
    <div class="summary">
      <h2>${formatParties(courtCase) || formatCaseNumber(courtCase)}</h2>
      ${formatCourt(courtCase)}
    </div>
    ${buildFactTable(courtCase)}
    <h2>Parties</h2>
    ${buildTable(PARTY_COLUMNS, [courtCase])}
    <h2>Hearings (${hearings.length})</h2>
    ${hearings.length > 0 ? buildTable(HEARING_COLUMNS, hearings) : 'No hearings are on record in Peshi yet.'}
  `;
};

/** The report goes to clients, so it has no notes, clients, label, file number, represented party or remarks. */
export const buildCaseReportPdf = (courtCase, advocateName) => ({
  kind: 'case-report',
  name: `Case report ${formatCaseNumber(courtCase)}`,
  html: buildPageSource({
    title: 'Case report',
    subtitle: formatCaseNumber(courtCase),
    advocateName,
    content: buildContent(courtCase),
    footnote: `${formatLastCheck([courtCase])} This is not a certified copy of the court’s record.`,
  }),
});
