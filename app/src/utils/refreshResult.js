import { formatDate, getToday } from './dates';
import { getUpcomingDate } from './effectiveNextHearing';

/** Returns the toast text for a successful check, which turned `previousCase` into the server's `refreshedCase`. */
export const describeRefreshResult = (previousCase, refreshedCase, unchangedText = 'Up to date with eCourts.') => {
  if (!previousCase.isFetched) return unchangedText;
  if (previousCase.status === 'pending' && refreshedCase.status === 'disposed') return 'eCourts shows this case as disposed.';
  if (refreshedCase.nextHearing === previousCase.nextHearing) return unchangedText;
  const today = getToday();
  if (refreshedCase.nextHearing >= today) return `eCourts now shows ${formatDate(refreshedCase.nextHearing)}.`;
  return getUpcomingDate(refreshedCase, today) ? unchangedText : 'eCourts has no next date yet.';
};
