import { getLatestAdjournment, getListedDates, getUpcomingDate } from './effectiveNextHearing';

/** Returns the adjournment whose date is in use, alone or in a conflict, or null when the court's date applies. */
export const getActiveAdjournment = (courtCase) =>
  ['advocate', 'conflict'].includes(courtCase.nextDateSource) ? getLatestAdjournment(courtCase) : null;

/** Returns the day on which a case without an upcoming date was last called, or null if an adjournment after that day would override it. */
const getLastCalledDate = (courtCase) => {
  const lastListedDate = getListedDates(courtCase).sort().pop() ?? null;
  return getLatestAdjournment(courtCase)?.hearingDate > lastListedDate ? null : lastListedDate;
};

/**
 * Returns the `{hearingDate, kind}` under which a next date entered on `today` is saved.
 * It depends on the case and not on the diary day that is open: only the latest adjournment counts, so an older `hearingDate` would have no effect.
 */
export const getAdjournmentTarget = (courtCase, today) => {
  if (getListedDates(courtCase).includes(today)) return { hearingDate: today, kind: 'heard' };

  const movedToday = { hearingDate: today, kind: 'moved' };
  if (!getUpcomingDate(courtCase, today)) {
    const lastCalledDate = getLastCalledDate(courtCase);
    return lastCalledDate ? { hearingDate: lastCalledDate, kind: 'heard' } : movedToday;
  }

  const { hearingDate, kind } = getActiveAdjournment(courtCase) ?? movedToday;
  return { hearingDate, kind };
};
