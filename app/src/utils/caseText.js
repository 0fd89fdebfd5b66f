import { toTitleCase } from './courtText';
import { formatCount, joinParts } from './text';

export const MASKED_NAME = 'XXXXXXX';
const MAX_SHORT_NAME_LENGTH = 44;

/** "O.S. 448/2022", or the CNR of a case that has no number yet. */
export const formatCaseNumber = ({ caseType, caseNumber, year, cnr }) =>
  joinParts([caseType, joinParts([caseNumber, year], '/')], ' ') || cnr || 'No number yet';

export const formatPartyName = (name) => (name === MASKED_NAME ? 'Name withheld' : name);

/** Whether at least one of the two first parties has a name that the court shows. */
export const hasNamedParty = ({ petitioner, respondent }) => [petitioner, respondent].some((name) => name && name !== MASKED_NAME);

const formatSide = (name, additionalNames) =>
  additionalNames.length > 0 ? `${formatPartyName(name)} and ${formatCount(additionalNames.length, 'other')}` : formatPartyName(name);

/** "Kavitha Shetty vs Prakash Builders and 2 others". It never contains the owner's label, so a client may read it. */
export const formatParties = (courtCase) => {
  const { petitioner, respondent, additionalPetitioners, additionalRespondents } = courtCase;
  if (!hasNamedParty(courtCase)) return petitioner || respondent ? 'Names withheld by the court' : '';
  return joinParts([formatSide(petitioner, additionalPetitioners), formatSide(respondent, additionalRespondents)], ' vs ');
};

/** The title that an advocate sees: the parties, or the owner's label when no party is named. */
export const formatCaseTitle = (courtCase) => {
  if (hasNamedParty(courtCase)) return formatParties(courtCase);
  if (courtCase.label) return courtCase.label;
  if (!courtCase.isFetched) return courtCase.syncError === 'not_found' ? 'No case found for this CNR' : 'Waiting for the court record';
  return formatParties(courtCase) || 'Parties not recorded';
};

const formatDisplayName = (name) => (name === MASKED_NAME ? name : toTitleCase(name));

const shortenName = (name) => (name.length > MAX_SHORT_NAME_LENGTH ? `${name.slice(0, MAX_SHORT_NAME_LENGTH).replace(/\s\S*$/, '')}…` : name);

/** The title for a screen's header, where a long petitioner must leave room for the respondent. */
export const formatShortCaseTitle = (courtCase) =>
  formatCaseTitle({
    ...courtCase,
    petitioner: shortenName(formatDisplayName(courtCase.petitioner)),
    respondent: formatDisplayName(courtCase.respondent),
  });

/** "II Addl. Senior Civil Judge, Mysuru". Many court names already end in their district. */
export const formatCourt = ({ court, establishment, district }) => {
  const courtName = court || establishment;
  return courtName.toLowerCase().includes(district.toLowerCase()) ? courtName : joinParts([courtName, district], ', ');
};

/** "O.S. 448/2022 · Kavitha Shetty vs Prakash Builders" */
export const formatCaseHeadline = (courtCase) => joinParts([formatCaseNumber(courtCase), formatCaseTitle(courtCase)]);
