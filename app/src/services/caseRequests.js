import { resolveCaseId } from '../database/cases';
import { listCaseMutations } from '../database/outbox';

export const listUnsentMutations = async (database, caseId) => listCaseMutations(database, [await resolveCaseId(database, caseId)]);

const sendUnsentEdits = async ({ database, sync }, caseId) => {
  if ((await listUnsentMutations(database, caseId)).length === 0) return;
  await sync.syncNow();
  const { error } = sync.getStatus();
  if (error?.isNetworkError) throw error;
};

/**
 * Runs an online-only action: sends the case's unsent edits, calls `sendRequest(serverCaseId)`, and pulls the result.
 * It rejects at the first network error, because on a stalled connection each further step would add a timeout.
 */
export const sendCaseRequest = async ({ database, sync }, caseId, sendRequest) => {
  await sendUnsentEdits({ database, sync }, caseId);
  try {
    const response = await sendRequest(await resolveCaseId(database, caseId));
    await sync.requestSync();
    return response;
  } catch (error) {
    const pull = sync.requestSync();
    if (!error.isNetworkError) await pull;
    throw error;
  }
};
