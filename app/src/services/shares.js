import { deleteShare, postShare } from '../api/shares';
import { sendCaseRequest } from './caseRequests';

const createShare = (account, caseId, body) => sendCaseRequest(account, caseId, (serverCaseId) => postShare(account.api, serverCaseId, body));

export const shareWithAdvocate = (account, { caseId, granteeEmail }) => createShare(account, caseId, { kind: 'advocate', granteeEmail });

export const createClientLink = (account, { caseId }) => createShare(account, caseId, { kind: 'client_link' });

/** The owner revokes a share with it, and a fellow advocate leaves one. */
export const revokeShare = (account, { caseId, shareId }) =>
  sendCaseRequest(account, caseId, (serverCaseId) => deleteShare(account.api, serverCaseId, shareId));
