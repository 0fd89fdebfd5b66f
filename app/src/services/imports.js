import { postImport } from '../api/imports';
import { getAccountFilePath } from '../utils/filePaths';
import { assertFileSize } from '../utils/fileSize';

// The preview and the import upload this one copy, so the import cannot differ from what the user saw.
const getStagedPath = (account) => getAccountFilePath(account, 'imports', 'cases');

const stageDocument = async (account, { uri, sizeBytes }) => {
  assertFileSize(sizeBytes);
  const copy = await account.device.files.copyIn(uri, getStagedPath(account));
  assertFileSize(copy.sizeBytes);
};

/** Stages `pickedFile` or `text`, and returns what importing it would do. */
export const previewImport = async (account, { pickedFile, text, signal, onProgress }) => {
  const path = getStagedPath(account);
  await (pickedFile ? stageDocument(account, pickedFile) : account.device.files.write(path, text));
  return postImport(account, { path, fields: { dryRun: true }, signal, onProgress });
};

export const importStagedFile = async (account, { useFileDates, signal, onProgress }) => {
  const result = await postImport(account, { path: getStagedPath(account), fields: { useFileDates }, signal, onProgress });
  await account.sync.syncNow();
  return result;
};

export const removeStagedFile = (account) => account.device.files.remove(getStagedPath(account));

/** Returns the counts of a preview as they will be with `useFileDates`, which saves a second upload. */
export const getPreviewCounts = ({ createdCount, updatedCount, unchangedCount, dateConflicts }, { useFileDates }) => {
  const resolvedCount = useFileDates ? dateConflicts.filter((conflict) => !conflict.hasOtherChanges).length : 0;
  return { createdCount, updatedCount: updatedCount + resolvedCount, unchangedCount: unchangedCount - resolvedCount };
};
