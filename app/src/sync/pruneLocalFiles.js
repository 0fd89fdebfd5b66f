import { confirmUploadedFiles, deleteLocalFile, listObsoleteFiles } from '../database/localFiles';
import { getSyncValue, setSyncValue } from '../database/syncState';
import { DOCUMENTS_SUBDIRECTORY, getAccountDirectory, getLocalFileDirectory } from '../utils/filePaths';

// The row goes last, so that an interrupted removal is repeated.
export const removeLocalFile = async (account, file) => {
  await account.device.files.remove(getLocalFileDirectory(account, file));
  await deleteLocalFile(account.database, file.id);
};

// Any report, cause list or export can contain a removed case, and each can be built again.
const pruneDocuments = async (account) => {
  if (!(await getSyncValue(account.database, 'hasObsoleteDocuments'))) return;
  await account.device.files.remove(`${getAccountDirectory(account)}/${DOCUMENTS_SUBDIRECTORY}`);
  await setSyncValue(account.database, 'hasObsoleteDocuments', false);
};

/** Removes the files of deleted attachments, and of cases that were deleted or are no longer shared. */
export const pruneLocalFiles = async (account) => {
  for (const file of await listObsoleteFiles(account.database)) await removeLocalFile(account, file);
  await confirmUploadedFiles(account.database);
  await pruneDocuments(account);
};
