import { postMessage } from '../api/messages';
import { sendCaseRequest } from './caseRequests';

/** The server builds the text itself, and rejects the message with 409 if its date, text or recipient is not the previewed one. */
export const sendMessage = (account, { caseId, messageId, clientId, channel, nextHearing, text, recipient }) => {
  const body = { id: messageId, clientId, channel, expectedNextHearing: nextHearing, expectedText: text, expectedRecipient: recipient };
  return sendCaseRequest(account, caseId, (serverCaseId) => postMessage(account.api, serverCaseId, body));
};
