import { ApiError } from '../api/ApiError';
import { rebuildDerivedRows } from '../database/derivedTables';
import { deleteMutations, listSendableMutations, setMutationError } from '../database/outbox';
import { deleteServerCases } from '../database/serverCases';
import { completeMutation } from './completeMutation';
import { sendMutation } from './sendMutation';

const MAX_PARALLEL_REQUESTS = 5;

export const isTemporaryFailure = ({ isNetworkError, status }) => isNetworkError || status === 408 || status === 429 || status >= 500;

const rejectMutation = async (tx, mutation, { status, code, detail, fields }) => {
  if (code === 'case_deleted') {
    // An earlier attempt of this create succeeded, and another device has deleted the case since.
    await deleteMutations(tx, [mutation]);
    await deleteServerCases(tx, [mutation.caseId]);
  } else {
    await setMutationError(tx, mutation.id, { status, code, detail, fields });
  }
  await rebuildDerivedRows(tx, [mutation.caseId]);
};

const isFatalOutcome = ({ reason: error }) => Boolean(error) && (!(error instanceof ApiError) || error.status === 401);

const recordOutcome = async (tx, backoff, mutation, { value: response, reason: error }) => {
  if (!error) await completeMutation(tx, mutation, response);
  else if (isTemporaryFailure(error)) backoff.delayMutation(mutation.id);
  else await rejectMutation(tx, mutation, error);
};

// One transaction for the batch, because each commit makes every mounted screen query and render again.
const recordOutcomes = async ({ database, backoff }, mutations, outcomes) => {
  await database.transaction(async (tx) => {
    for (const [index, outcome] of outcomes.entries()) {
      if (!isFatalOutcome(outcome)) await recordOutcome(tx, backoff, mutations[index], outcome);
    }
  });
  const fatalOutcome = outcomes.find(isFatalOutcome);
  if (fatalOutcome) throw fatalOutcome.reason;
};

/** Sends the outbox in batches that hold at most one mutation per case, so that each case's edits arrive in order. */
export const flushOutbox = async ({ database, api, backoff }) => {
  while (true) {
    const mutations = await listSendableMutations(database, { delayedIds: backoff.getDelayedIds(), limit: MAX_PARALLEL_REQUESTS });
    if (mutations.length === 0) return;

    const outcomes = await Promise.allSettled(mutations.map((mutation) => sendMutation(api, mutation)));
    await recordOutcomes({ database, backoff }, mutations, outcomes);

    // Without this, a dead connection would cost one timeout for every batch of a long outbox.
    const isConnectionDown = outcomes.filter(({ reason }) => reason?.isNetworkError).length === MAX_PARALLEL_REQUESTS;
    if (isConnectionDown) return;
  }
};
