import { addDays } from '../../utils/dates';
import { getUpcomingDate, isNextDate } from '../../utils/effectiveNextHearing';

/** Returns what the case is listed for on `date`, or '' when a list row does not hold that. */
export const getStageOnDay = (courtCase, date) => {
  if (date === courtCase.effectiveNextHearing) return courtCase.nextPurpose;
  return date === courtCase.nextHearing ? courtCase.stage : '';
};

/** Returns the upcoming date of a case that has moved on from its hearing on `date`, or null while that hearing has no outcome. */
export const getDateAfterHearing = (courtCase, date, today) => {
  if (isNextDate(courtCase, date)) return null;
  return getUpcomingDate(courtCase, date < today ? today : addDays(date, 1));
};
