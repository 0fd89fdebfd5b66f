import { fetchStoredFile } from '../api/files';
import { findLocalFile, saveLocalFile } from '../database/localFiles';
import { getLocalFileDirectory, getLocalFilePath } from '../utils/filePaths';

/** Calls `writeAndRecord(path)` and returns the path. A failure removes what was written, since nothing would find it without its row. */
export const createLocalFile = async (account, file, writeAndRecord) => {
  const path = getLocalFilePath(account, file);
  try {
    await writeAndRecord(path);
    return path;
  } catch (error) {
    await account.device.files.remove(getLocalFileDirectory(account, file));
    throw error;
  }
};

/** Returns the path of `file` on the phone. If it is not there, it is downloaded by the key that `getStorageKey()` resolves to. */
export const loadLocalFile = async (account, file, getStorageKey, transferOptions) => {
  const localFile = await findLocalFile(account.database, file.id);
  const localPath = localFile && getLocalFilePath(account, localFile);
  if (localPath && (await account.device.files.exists(localPath))) return localPath;

  await fetchStoredFile(account, await getStorageKey(), { path: getLocalFilePath(account, file), ...transferOptions });
  return createLocalFile(account, file, () => saveLocalFile(account.database, file, 'done'));
};
