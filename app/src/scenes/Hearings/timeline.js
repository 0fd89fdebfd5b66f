/** Returns the entries of the Hearings tab, newest first. A court row's `purpose` describes the hearing after it. */
export const buildTimeline = ({ hearings }) =>
  hearings.map((hearing, index) => ({ ...hearing, listedFor: hearings[index - 1]?.purpose ?? '' })).reverse();
