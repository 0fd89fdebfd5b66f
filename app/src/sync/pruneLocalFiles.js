import { confirmUploadedFiles, deleteLocalFile, listObsoleteFiles } from '../database/localFiles';
import { getLocalFileDirectory } from '../utils/filePaths';

// The row goes last, so that an interrupted removal is repeated.
export const removeLocalFile = async (account, file) => {
  await account.device.files.remove(getLocalFileDirectory(account, file));
  await deleteLocalFile(account.database, file.id);
};

/** Removes the files of deleted attachments, and of cases that were deleted or are no longer shared. */
export const pruneLocalFiles = async (account) => {
  for (const file of await listObsoleteFiles(account.database)) await removeLocalFile(account, file);
  await confirmUploadedFiles(account.database);
};
