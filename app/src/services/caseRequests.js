import { resolveCaseId } from '../database/cases';
import { listCaseMutations } from '../database/outbox';

export const listUnsentMutations = async (database, caseId) => listCaseMutations(database, [await resolveCaseId(database, caseId)]);

/** Runs an online-only action: sends the case's unsent edits, calls `sendRequest(serverCaseId)`, and pulls the result. */
export const sendCaseRequest = async ({ database, sync }, caseId, sendRequest) => {
  const mutations = await listUnsentMutations(database, caseId);
  if (mutations.length > 0) await sync.syncNow();
  try {
    return await sendRequest(await resolveCaseId(database, caseId));
  } finally {
    await sync.requestSync();
  }
};
