/** Returns what the whole case `courtCase` is or was listed for on `date`. A court row's `purpose` describes the hearing after it. */
export const getListedPurpose = (courtCase, date) => {
  const { hearings, adjournments } = courtCase;
  if (hearings.some((hearing) => hearing.date === date)) return hearings.findLast((hearing) => hearing.date < date)?.purpose ?? '';
  if (date === courtCase.effectiveNextHearing) return courtCase.nextPurpose;
  if (date === courtCase.nextHearing) return courtCase.stage;
  return [...hearings, ...adjournments].findLast((record) => record.nextDate === date)?.purpose ?? '';
};
