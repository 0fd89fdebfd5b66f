import { getUpcomingDate } from '../../utils/effectiveNextHearing';

const getStatusText = ({ status, isFetched }, nextDate) => {
  if (status === 'disposed') return 'Disposed';
  if (nextDate) return 'Pending';
  return isFetched ? 'Date awaited' : 'Pending fetch';
};

/** Returns a list row with the dates and status that an export shows. A date that has passed is the previous date, never the next one. */
export const addSchedule = (courtCase, today) => {
  const { lastHeardDate, effectiveNextHearing, conflictingNextHearing } = courtCase;
  const nextDate = getUpcomingDate(courtCase, today);
  const passedDates = [effectiveNextHearing, conflictingNextHearing].filter((date) => date && date < today);
  return {
    ...courtCase,
    nextDate,
    otherNextDate: nextDate && conflictingNextHearing !== nextDate ? conflictingNextHearing : null,
    previousDate: [lastHeardDate, ...passedDates].filter(Boolean).sort().at(-1) ?? null,
    statusText: getStatusText(courtCase, nextDate),
  };
};
