import { formatCaseTitle, hasNamedParty } from '../../utils/caseText';
import { formatInstant, formatShortDate } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { html } from './html';
import { addCaptions } from './pageLayout';

export const formatOptionalDate = (date) => date && formatShortDate(date);

/** Courts join words with a slash ("NOTICE/SUMMONS"), after which an engine does not break a line by itself. */
export const buildStageCell = (stage) => stage.split('/').map((part, index) => [index > 0 && html`/<wbr />`, part]);

/** The parties as the advocate's office reads them, with the label, which a client's document must not have. */
export const buildOfficeTitleCell = (courtCase) =>
  addCaptions(
    formatCaseTitle(courtCase),
    hasNamedParty(courtCase) && courtCase.label,
    courtCase.role === 'advocate' && `Shared by ${courtCase.ownerName}`
  );

/** Gives the oldest check as well as the newest, so that one fresh case cannot make a stale list look current. */
const formatCheckTimes = (cases) => {
  const instants = cases
    .map(({ lastSyncedAt }) => lastSyncedAt)
    .filter(Boolean)
    .sort();
  if (instants.length === 0) return '';
  const oldest = formatInstant(instants[0]);
  const newest = formatInstant(instants.at(-1));
  return oldest === newest ? `Last checked with eCourts on ${newest}.` : `Last checked with eCourts between ${oldest} and ${newest}.`;
};

export const formatLastCheck = (cases) => {
  const checkTimes = formatCheckTimes(cases.filter(({ isImportOnly }) => !isImportOnly));
  if (!checkTimes) return 'Not checked with eCourts.';
  const importedCount = cases.filter(({ isImportOnly }) => isImportOnly).length;
  return joinParts([checkTimes, importedCount > 0 && `${formatCount(importedCount, 'imported case')} not checked yet.`], ' ');
};
