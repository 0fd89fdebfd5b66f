const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

export const getRetryDelayMs = (failureCount) => Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);

/** Tracks when each mutation that met a temporary failure may be sent again. */
export const createBackoff = () => {
  const failureCounts = new Map();
  const retryTimes = new Map();

  return {
    delayMutation: (mutationId) => {
      const failureCount = (failureCounts.get(mutationId) ?? 0) + 1;
      failureCounts.set(mutationId, failureCount);
      retryTimes.set(mutationId, Date.now() + getRetryDelayMs(failureCount));
    },
    releaseDueMutations: () => {
      for (const [mutationId, retryTime] of retryTimes) {
        if (retryTime <= Date.now()) retryTimes.delete(mutationId);
      }
    },
    releaseAllMutations: () => retryTimes.clear(),
    getDelayedIds: () => [...retryTimes.keys()],
    /** Returns the time until the next mutation is due, or null when none is delayed. */
    getNextDelayMs: () => (retryTimes.size > 0 ? Math.max(Math.min(...retryTimes.values()) - Date.now(), 0) : null),
  };
};
