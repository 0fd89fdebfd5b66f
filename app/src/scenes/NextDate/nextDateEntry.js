import { getActiveAdjournment, getAdjournmentTarget } from '../../utils/adjournmentTarget';
import { addDays, formatNearDate } from '../../utils/dates';
import { getUpcomingDate } from '../../utils/effectiveNextHearing';

/** "today" or "Wed, 17 Feb" */
export const formatDayName = (date, today) => (date === today ? 'today' : formatNearDate(date, today));

/** Returns what the Next date sheet offers for `courtCase`. `currentDate` is the upcoming date that an entry would replace. */
export const describeNextDateEntry = (courtCase, today) => {
  const { hearingDate, kind } = getAdjournmentTarget(courtCase, today);
  const minDate = kind === 'heard' && hearingDate === today ? addDays(today, 1) : today;
  const currentDate = getUpcomingDate(courtCase, minDate);
  const adjournment = getActiveAdjournment(courtCase);
  const unheardSummary = currentDate ? `now on ${formatNearDate(currentDate, today)}` : 'no date yet';

  return {
    hearingDate,
    minDate,
    currentDate,
    summary: kind === 'heard' ? `heard ${formatDayName(hearingDate, today)}` : unheardSummary,
    correctedAdjournment: adjournment?.hearingDate === hearingDate && adjournment.nextDate >= minDate ? adjournment : null,
    // A court hearing after `hearingDate` overrides the adjournment. That takes a hearing in the future, which means a wrong clock or record.
    isOverridden: courtCase.lastHearingDate > hearingDate,
  };
};
