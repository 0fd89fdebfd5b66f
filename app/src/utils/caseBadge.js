import { addDays, formatRecency } from './dates';
import { getUpcomingDate } from './effectiveNextHearing';

const STALE_AFTER_MS = 48 * 60 * 60 * 1000;
const IMMINENT_HEARING_DAYS = 7;

/** Returns the tone of the mark on a case that has not been checked for 48 hours, or null when it has no mark. */
export const getStaleTone = (courtCase, today) => {
  const { cnr, status, lastSyncedAt } = courtCase;
  if (!cnr || status === 'disposed' || !lastSyncedAt || Date.now() - Date.parse(lastSyncedAt) < STALE_AFTER_MS) return null;
  const upcomingDate = getUpcomingDate(courtCase, today);
  return upcomingDate && upcomingDate <= addDays(today, IMMINENT_HEARING_DAYS) ? 'warning' : 'neutral';
};

/** Returns the most urgent `{ label, tone }` that applies to the case, or null. */
export const getCaseBadge = (courtCase, today) => {
  if (courtCase.status === 'disposed') return { label: 'Disposed', tone: courtCase.dateChanged ? 'accent' : 'neutral' };
  if (courtCase.nextDateSource === 'conflict') return { label: 'Two dates', tone: 'accent' };
  if (courtCase.dateChanged) return { label: 'Date changed', tone: 'accent' };
  if (!courtCase.isFetched) {
    return courtCase.syncError === 'not_found' ? { label: 'Not found', tone: 'accent' } : { label: 'Pending fetch', tone: 'warning' };
  }
  if (courtCase.nextDateSource === 'advocate' && getUpcomingDate(courtCase, today)) return { label: 'Your date', tone: 'primary' };
  const staleTone = getStaleTone(courtCase, today);
  if (staleTone) return { label: `Checked ${formatRecency(courtCase.lastSyncedAt, today)}`, tone: staleTone };
  if (courtCase.syncState === 'error') return { label: 'Check failed', tone: 'warning' };
  return null;
};
