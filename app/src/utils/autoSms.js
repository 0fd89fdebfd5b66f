import { addDays, getCourtDate } from './dates';

/** Returns the clients whose automated SMS about the case's next date failed, and who have been sent nothing since. */
export const listUnnotifiedClients = ({ clients, messages, effectiveNextHearing }) => {
  const isFailedAutoSms = ({ auto, status, sentAt }) => auto && status === 'failed' && addDays(getCourtDate(sentAt), 1) === effectiveNextHearing;
  return clients.filter((client) => {
    const clientMessages = messages.filter(({ clientId }) => clientId === client.id);
    return clientMessages.findLastIndex(isFailedAutoSms) > clientMessages.findLastIndex(({ status }) => status !== 'failed');
  });
};
