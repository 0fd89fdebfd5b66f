import { CachesDirectoryPath, DocumentDirectoryPath, exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';
import { assertRelativePath, encodePath } from './paths';

export const getAbsolutePath = (path) => {
  assertRelativePath(path);
  return `${DocumentDirectoryPath}/files/${path}`;
};

export const getFileUri = (path) => `file://${encodePath(getAbsolutePath(path))}`;

export const removeIfExists = async (absolutePath) => {
  if (await exists(absolutePath)) await unlink(absolutePath);
};

/** Moves a complete temporary file to `path`. On iOS a move fails if its destination exists. */
export const moveIntoFilesDirectory = async (temporaryPath, path) => {
  const absolutePath = getAbsolutePath(path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await removeIfExists(absolutePath);
  await moveFile(temporaryPath, absolutePath);
};

/** Calls `callback(temporaryPath)` and removes what it leaves there, so that a failed write leaves no partial file. */
export const runWithTemporaryPath = async (callback) => {
  const temporaryPath = `${CachesDirectoryPath}/${generateUuid()}`;
  try {
    return await callback(temporaryPath);
  } finally {
    await removeIfExists(temporaryPath);
  }
};
