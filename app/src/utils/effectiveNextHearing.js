/** Returns the adjournment with the greatest `hearingDate`, or null. */
export const getLatestAdjournment = ({ adjournments }) =>
  adjournments.reduce((latest, adjournment) => (latest?.hearingDate > adjournment.hearingDate ? latest : adjournment), null);

const isCourtDateOutdated = (courtDate, { hearingDate, kind, replacedCourtDate }) =>
  !courtDate || courtDate === replacedCourtDate || courtDate < hearingDate || (kind === 'heard' && courtDate === hearingDate);

const buildResult = (nextDateSource, nextPurpose, effectiveNextHearing, conflictingNextHearing = null) => ({
  effectiveNextHearing,
  conflictingNextHearing,
  nextDateSource,
  nextPurpose,
});

/** Chooses between the court's date and the advocate's. The server has the same rule, tested against the same examples. */
export const getEffectiveNextHearing = (courtCase) => {
  const { status, stage, lastHearingDate, nextHearing: courtDate } = courtCase;
  if (status === 'disposed') return buildResult('none', stage, null);

  const adjournment = getLatestAdjournment(courtCase);
  if (!adjournment || adjournment.isResolved || lastHearingDate > adjournment.hearingDate || courtDate === adjournment.nextDate) {
    return buildResult(courtDate ? 'court' : 'none', stage, courtDate);
  }

  const purpose = adjournment.purpose || stage;
  if (isCourtDateOutdated(courtDate, adjournment)) return buildResult('advocate', purpose, adjournment.nextDate);

  return adjournment.nextDate < courtDate
    ? buildResult('conflict', purpose, adjournment.nextDate, courtDate)
    : buildResult('conflict', stage, courtDate, adjournment.nextDate);
};

/** Returns the earlier of the case's dates that has not passed, or null. */
export const getUpcomingDate = ({ effectiveNextHearing, conflictingNextHearing }, today) =>
  [effectiveNextHearing, conflictingNextHearing].find((date) => date && date >= today) ?? null;

/** Whether `date` is the case's effective date, or either date of its conflict, as opposed to the day of an earlier hearing. */
export const isNextDate = (courtCase, date) => [courtCase.effectiveNextHearing, courtCase.conflictingNextHearing].includes(date);

/** Returns the court's date when it is still to come but the advocate's date overrides it, and otherwise null. */
export const getOverriddenCourtDate = (courtCase, today) => {
  const { nextDateSource, nextHearing, lastHeardDate } = courtCase;
  return nextDateSource === 'advocate' && nextHearing >= today && nextHearing !== lastHeardDate ? nextHearing : null;
};

const listHeardDates = ({ lastHearingDate, adjournments }) =>
  [lastHearingDate, ...adjournments.filter(({ kind }) => kind === 'heard').map(({ hearingDate }) => hearingDate)].filter(Boolean);

/** Returns the last day on which the court or the advocate recorded a hearing, or null. */
export const getLastHeardDate = (courtCase) => listHeardDates(courtCase).sort().at(-1) ?? null;

/** Returns every day on which the case is listed in the diary. */
export const getListedDates = (courtCase) => {
  const { effectiveNextHearing, conflictingNextHearing, hearings } = courtCase;
  const hearingDates = hearings.map(({ date }) => date);
  return [...new Set([effectiveNextHearing, conflictingNextHearing, ...hearingDates, ...listHeardDates(courtCase)])].filter(Boolean);
};
