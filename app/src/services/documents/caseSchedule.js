import { getUpcomingDate } from '../../utils/effectiveNextHearing';

const getStatusText = ({ status, isFetched }, nextDate) => {
  if (status === 'disposed') return 'Disposed';
  if (nextDate) return 'Pending';
  return isFetched ? 'Date awaited' : 'Pending fetch';
};

/** Returns a list row with the dates and status that an export shows. A date that has passed is the previous date, never the next one. */
export const addSchedule = (courtCase, today) => {
  const { lastHearingDate, nextHearing, effectiveNextHearing, conflictingNextHearing } = courtCase;
  const nextDate = getUpcomingDate(courtCase, today);
  const passedDates = [nextHearing, effectiveNextHearing].filter((date) => date && date < today);
  return {
    ...courtCase,
    nextDate,
    otherNextDate: nextDate && conflictingNextHearing !== nextDate ? conflictingNextHearing : null,
    previousDate: [lastHearingDate, ...passedDates].filter(Boolean).sort().at(-1) ?? null,
    statusText: getStatusText(courtCase, nextDate),
  };
};
