import { addDays, formatRecency } from './dates';
import { getOverriddenCourtDate, getUpcomingDate } from './effectiveNextHearing';

const STALE_AFTER_MS = 48 * 60 * 60 * 1000;
const IMMINENT_HEARING_DAYS = 7;

/** Returns the tone of the mark on a case that has not been checked for 48 hours, or null when it has no mark. */
export const getStaleTone = (courtCase, today) => {
  const { cnr, status, lastSyncedAt } = courtCase;
  if (!cnr || status === 'disposed' || !lastSyncedAt || Date.now() - Date.parse(lastSyncedAt) < STALE_AFTER_MS) return null;
  const upcomingDate = getUpcomingDate(courtCase, today);
  return upcomingDate && upcomingDate <= addDays(today, IMMINENT_HEARING_DAYS) ? 'warning' : 'neutral';
};

/** "Checked 3 days ago". An import is not called a check, since the file can be of any age. */
export const describeLastCheck = ({ isImportOnly, lastSyncedAt }, today) =>
  `${isImportOnly ? 'Imported' : 'Checked'} ${formatRecency(lastSyncedAt, today)}`;

export const getEnteredDateLabel = ({ role }) => (role === 'owner' ? 'Your date' : 'Their date');

/** Returns the most urgent `{ label, tone }` that applies to the case, or null. */
export const getCaseBadge = (courtCase, today) => {
  if (courtCase.status === 'disposed') return { label: 'Disposed', tone: courtCase.dateChanged ? 'accent' : 'neutral' };
  const hasUpcomingDate = getUpcomingDate(courtCase, today) !== null;
  const hasTwoDates = hasUpcomingDate ? courtCase.nextDateSource === 'conflict' : getOverriddenCourtDate(courtCase, today) !== null;
  if (hasTwoDates) return { label: 'Two dates', tone: 'accent' };
  if (courtCase.dateChanged) return { label: 'Date changed', tone: 'accent' };
  if (courtCase.hasUnnotifiedClient && hasUpcomingDate) return { label: 'SMS failed', tone: 'accent' };
  if (!courtCase.isFetched) {
    return courtCase.syncError === 'not_found' ? { label: 'Not found', tone: 'accent' } : { label: 'Pending fetch', tone: 'warning' };
  }
  if (courtCase.nextDateSource === 'advocate' && hasUpcomingDate) return { label: getEnteredDateLabel(courtCase), tone: 'primary' };
  const staleTone = getStaleTone(courtCase, today);
  if (staleTone) return { label: describeLastCheck(courtCase, today), tone: staleTone };
  if (courtCase.syncState === 'error') return { label: 'Check failed', tone: 'warning' };
  return null;
};
