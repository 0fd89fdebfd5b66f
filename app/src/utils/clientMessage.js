import { formatCaseNumber } from './caseText';
import { formatDate } from './dates';
import { getUpcomingDate } from './effectiveNextHearing';
import { shortenSmsVariables } from './smsVariables';

const formatHearingMessage = ({ caseNumber, court, update, advocate }) =>
  `Your case ${caseNumber} before ${court} is listed on ${update}. - Adv. ${advocate}`;

const formatStatusMessage = ({ caseNumber, court, update, advocate }) =>
  `Update on your case ${caseNumber} before ${court}: ${update}. - Adv. ${advocate}`;

const collapseWhitespace = (text) => text.replace(/[ \t\r\n]+/g, ' ');

const removeHonorific = (advocateName) => advocateName.replace(/^adv(ocate)?[. ]+/i, '');

const describeMissingDate = (courtCase, today) => {
  if (courtCase.status === 'disposed') return 'disposed';
  return getUpcomingDate(courtCase, today) ? 'date to be confirmed' : 'date awaited';
};

/**
 * Returns the message that tells a client the next date. `isGatewaySms` applies the carriers' length limits.
 * The server builds the same text, and both are tested against one table of examples.
 */
export const buildClientMessage = (courtCase, { user, today, isGatewaySms }) => {
  const hearingDate = courtCase.conflictingNextHearing ? null : getUpcomingDate(courtCase, today);
  const variables = {
    caseNumber: collapseWhitespace(formatCaseNumber(courtCase)),
    court: collapseWhitespace(courtCase.court || courtCase.establishment || 'the court'),
    update: hearingDate ? formatDate(hearingDate) : describeMissingDate(courtCase, today),
    advocate: collapseWhitespace(removeHonorific(user.name) || user.email),
  };
  const formatMessage = hearingDate ? formatHearingMessage : formatStatusMessage;
  return formatMessage(isGatewaySms ? shortenSmsVariables(variables) : variables);
};

export const buildLinkMessage = (courtCase, { advocateName, url }) =>
  `You can check the next date and hearings of your case ${formatCaseNumber(courtCase)} here:\n${url}\n- Adv. ${removeHonorific(advocateName)}`;
