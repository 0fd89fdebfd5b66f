import { describeLastCheck, getEnteredDateLabel, getStaleTone } from '../../utils/caseBadge';
import { formatDate, formatRelativeDate, formatShortDate } from '../../utils/dates';
import { getOverriddenCourtDate, getUpcomingDate } from '../../utils/effectiveNextHearing';
import { joinParts } from '../../utils/text';

/** The court's previous date, unless the case was heard on it, which makes the new date an ordinary adjournment. */
const formatReplacedDate = ({ nextDateSource, prevNextHearing, lastHearingDate }, hadBadge) => {
  if (nextDateSource !== 'court' || !prevNextHearing) return '';
  const wasHeard = lastHearingDate !== null && lastHearingDate >= prevNextHearing;
  return hadBadge || !wasHeard ? `was ${formatDate(prevNextHearing, 'ddd, D MMM')}` : '';
};

/** Returns the `{ overline, headline, note }` of the next-date card. `hadBadge` says that the case was opened with a date change unseen. */
export const describeNextDate = (courtCase, { today, hadBadge }) => {
  if (courtCase.status === 'disposed') {
    const headline = courtCase.decisionDate ? `Decided ${formatShortDate(courtCase.decisionDate)}` : 'No further dates';
    return { overline: 'Disposed', headline, note: courtCase.disposal };
  }

  const upcomingDate = getUpcomingDate(courtCase, today);
  const overline = joinParts(['Next date', courtCase.nextPurpose]);
  if (upcomingDate) {
    const courtDate = getOverriddenCourtDate(courtCase, today);
    const note = courtDate ? `eCourts still shows ${formatDate(courtDate, 'ddd, D MMM')}` : formatReplacedDate(courtCase, hadBadge);
    return { overline, headline: formatRelativeDate(upcomingDate, today), note };
  }

  if (!courtCase.isFetched) {
    return courtCase.syncError === 'not_found'
      ? { overline: 'Not found', headline: 'Check the CNR', note: 'Compare it with the one on the order sheet.' }
      : { overline: 'Next date', headline: 'Pending fetch', note: 'The court record has not arrived yet.' };
  }

  const lastDate = courtCase.effectiveNextHearing ?? courtCase.lastHearingDate;
  return { overline, headline: 'Date awaited', note: lastDate ? `Last listed ${formatDate(lastDate)}` : '' };
};

/** Returns where the date comes from, as `{ source, lastCheck, needsAttention }`. */
export const describeDateSource = (courtCase, today) => {
  const { cnr, isFetched, isImportOnly, nextDateSource, lastSyncedAt, syncState } = courtCase;
  if (!cnr) return { source: nextDateSource === 'advocate' ? getEnteredDateLabel(courtCase) : '', lastCheck: 'No CNR', needsAttention: false };
  if (!isFetched) return { source: '', lastCheck: '', needsAttention: false };

  const recordSource = isImportOnly ? 'Not checked yet' : 'From eCourts';
  const courtSource = syncState === 'error' ? 'Last check failed' : recordSource;
  return {
    source: { advocate: getEnteredDateLabel(courtCase), conflict: 'To be confirmed' }[nextDateSource] ?? courtSource,
    lastCheck: lastSyncedAt ? describeLastCheck(courtCase, today) : 'Not checked yet',
    needsAttention: syncState === 'error' || getStaleTone(courtCase, today) === 'warning',
  };
};
