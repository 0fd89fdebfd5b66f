import { fetchUser } from '../api/user';
import { ATTACHMENT_TABLES } from '../database/attachments';
import { countUnsentFiles } from '../database/localFiles';
import { countMutations } from '../database/outbox';
import { getSyncValue, setSyncValue } from '../database/syncState';
import { serializeRuns } from '../utils/taskQueue';
import { createBackoff, getRetryDelayMs } from './backoff';
import { flushOutbox } from './flushOutbox';
import { pullChanges } from './pullChanges';
import { requeueOwnCases } from './requeueOwnCases';
import { createServerClock } from './serverClock';

const exchangeChanges = async (context) => {
  await flushOutbox(context);
  await pullChanges(context);
};

const syncAccount = async (context) => {
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (error.status !== 410) throw error;
    await requeueOwnCases(context.database);
    await exchangeChanges(context);
  }
  await setSyncValue(context.database, 'user', await fetchUser(context.api));
};

const countUnsent = async (database) => ({ ...(await countMutations(database)), ...(await countUnsentFiles(database)) });

const createStatusStore = async (database) => {
  const listeners = new Set();
  const lastSyncedAt = await getSyncValue(database, 'lastSyncedAt');
  const unsentCounts = await countUnsent(database);
  let status = { isOnline: true, isSyncing: false, hasCompletedFirstPull: lastSyncedAt !== null, lastSyncedAt, error: null, ...unsentCounts };

  const updateStatus = (changes) => {
    status = { ...status, ...changes };
    listeners.forEach((listener) => listener());
  };
  database.subscribe(['outbox', ...ATTACHMENT_TABLES], () => countUnsent(database).then(updateStatus, (error) => updateStatus({ error })));

  return {
    updateStatus,
    getStatus: () => status,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/**
 * Runs an account's sync cycles: flush the outbox, then pull. Only a cycle stores what the server sends, and cycles never overlap,
 * so a slow response cannot overwrite a newer one.
 */
export const createSyncEngine = async ({ database, api }) => {
  const { getStatus, updateStatus, subscribe } = await createStatusStore(database);
  const clock = await createServerClock({ database, api });
  const backoff = createBackoff();
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  const canSync = () => getStatus().isOnline && !isStopped;

  const scheduleRetry = () => {
    const delayMs = failureCount > 0 ? getRetryDelayMs(failureCount) : backoff.getNextDelayMs();
    if (delayMs !== null && canSync()) retryTimer = setTimeout(requestSync, delayMs);
  };

  const runCycle = async () => {
    clearTimeout(retryTimer);
    if (!canSync()) return;
    updateStatus({ isSyncing: true });
    try {
      backoff.releaseDueMutations();
      await syncAccount({ database, api, backoff });
      const lastSyncedAt = new Date().toISOString();
      await clock.saveOffset();
      await setSyncValue(database, 'lastSyncedAt', lastSyncedAt);
      failureCount = 0;
      updateStatus({ isSyncing: false, hasCompletedFirstPull: true, lastSyncedAt, error: null });
    } catch (error) {
      failureCount += 1;
      if (error.status === 401) isStopped = true;
      updateStatus({ isSyncing: false, error });
    }
    scheduleRetry();
  };

  /** Resolves, and never rejects, when a cycle that starts after this call has ended. Calls made during a cycle share the next one. */
  const requestSync = serializeRuns(runCycle);

  return {
    getStatus,
    subscribe,
    getServerTime: clock.getTime,
    requestSync,
    /** `requestSync` that also sends the mutations that are waiting for a retry. */
    syncNow: () => {
      backoff.releaseAllMutations();
      return requestSync();
    },
    setOnline: (isOnline) => {
      if (!isOnline) clearTimeout(retryTimer);
      updateStatus({ isOnline });
    },
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
};
