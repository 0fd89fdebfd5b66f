import { formatRecency } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';

/** Returns the `{ text, color }` of the one line that sums up `syncStatus`. */
export const summarizeSync = ({ failedMutationCount, pendingMutationCount, unsentFileCount, lastSyncedAt }, today) => {
  if (failedMutationCount > 0) return { text: `${formatCount(failedMutationCount, 'change')} couldn’t be synced`, color: 'accent' };
  if (pendingMutationCount > 0) return { text: `${formatCount(pendingMutationCount, 'change')} waiting to sync`, color: 'warning' };
  if (unsentFileCount > 0) return { text: `${formatCount(unsentFileCount, 'file')} not synced yet`, color: 'warning' };
  return { text: joinParts(['Everything is saved', lastSyncedAt && formatRecency(lastSyncedAt, today)]), color: 'textMuted' };
};
