import { NewerDatabaseError } from '../database/migrate';
import { PermissionDeniedError } from '../utils/PermissionDeniedError';

// SQLite, Android and iOS each word it differently.
const FULL_DISK_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

// A download that cannot be written is reported as a network error, with the file system's error as its cause.
const isFullDiskError = ({ message, cause }) => FULL_DISK_PATTERN.test(cause?.message ?? message);

/** Returns what to tell the user about `error`. An ApiError's `detail` is already in the user's words. */
export const getErrorMessage = (error) => {
  if (isFullDiskError(error)) return 'This phone’s storage is full, so nothing was saved. Free some space and try again.';
  if (error.isNetworkError) return 'Offline. Check your connection and try again.';
  if (error.detail) return error.detail;
  if (error instanceof PermissionDeniedError) return `Peshi isn’t allowed to use the ${error.permission}. Allow it in your phone’s settings.`;
  if (error instanceof NewerDatabaseError) return 'It was saved by a newer version of Peshi. Update the app to open it; nothing has been erased.';
  return 'That didn’t work on this phone. Please try again.';
};
