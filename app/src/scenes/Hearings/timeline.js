import { getActiveAdjournment } from '../../utils/adjournmentTarget';
import { getLatestAdjournment, getListedDates } from '../../utils/effectiveNextHearing';
import { getListedPurpose } from '../../utils/listedPurpose';

const findOnDate = (records, date) => records.find((record) => record.hearingDate === date);

const listDistinctValues = (rows, fieldName) => [...new Set(rows.map((row) => row[fieldName]))].filter(Boolean);

const describeUpcomingDate = ({ nextDateSource, nextHearing }, date) => {
  if (nextDateSource !== 'conflict') return 'Next hearing.';
  return date === nextHearing ? 'The eCourts date, to be confirmed.' : 'The entered date, to be confirmed.';
};

/** Explains an entry that has no business to show. */
const describeEntry = (courtCase, { date, today, courtRows, isListed }) => {
  if (courtRows.some((row) => row.business)) return '';
  if (courtRows.length > 0) return courtRows.every((row) => row.isBusinessFetched) ? 'No business recorded.' : 'Business not fetched yet.';
  if (date === courtCase.lastHearingDate) return 'Last hearing. Business not fetched yet.';
  if (!isListed) return date < today ? 'No hearing recorded on this day.' : 'Not listed on this day.';
  if (date === today) return 'Listed today.';
  if (date > today) return describeUpcomingDate(courtCase, date);
  return courtCase.cnr ? 'No eCourts entry for this hearing.' : 'Listed on this day.';
};

/** Returns 'active' while the advocate's date is in use, then 'confirmed' or 'replaced' by the court's, or 'past' after a later adjournment. */
const getAdjournmentStatus = (courtCase, adjournment) => {
  if (adjournment === getActiveAdjournment(courtCase)) return 'active';
  const courtDates = [courtCase.nextHearing, courtCase.lastHearingDate, ...courtCase.hearings.flatMap(({ date, nextDate }) => [date, nextDate])];
  if (courtDates.includes(adjournment.nextDate)) return 'confirmed';
  return courtCase.nextDateSource === 'court' && adjournment === getLatestAdjournment(courtCase) ? 'replaced' : 'past';
};

/** Returns the entries of the Hearings tab, newest first: one for each day on which the case is listed, or about which the advocate wrote. */
export const buildTimeline = (courtCase, { drafts, today }) => {
  const listedDates = getListedDates(courtCase);
  const annotatedDates = [...courtCase.adjournments, ...courtCase.notes, ...drafts].map(({ hearingDate }) => hearingDate);
  const dates = [...new Set([...listedDates, ...annotatedDates])].sort().reverse();

  return dates.map((date) => {
    const courtRows = courtCase.hearings.filter((hearing) => hearing.date === date);
    const adjournment = findOnDate(courtCase.adjournments, date);
    return {
      date,
      isCourtRecord: courtRows.length > 0 || date === courtCase.lastHearingDate,
      listedFor: getListedPurpose(courtCase, date),
      description: describeEntry(courtCase, { date, today, courtRows, isListed: listedDates.includes(date) }),
      businessTexts: listDistinctValues(courtRows, 'business'),
      judges: listDistinctValues(courtRows, 'judge'),
      adjournment: adjournment && { ...adjournment, status: getAdjournmentStatus(courtCase, adjournment) },
      note: findOnDate(courtCase.notes, date),
      draft: findOnDate(drafts, date),
    };
  });
};
