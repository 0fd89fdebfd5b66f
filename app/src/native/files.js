import { copyFile, exists, stat, TemporaryDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { getAbsolutePath, getFileUri, moveIntoFilesDirectory, removeIfExists, runWithTemporaryPath } from './filesDirectory';

// react-native-fs removes the scheme of a file URI without decoding the rest. It opens a content URI as it is.
const decodeFileUri = (uri) => (uri.startsWith('file://') ? decodeURIComponent(uri) : uri);

// iOS names the same directory with and without /private.
const normalizePath = (path) => path.replace(/^(file:\/\/)?(\/private)?/, '').replace(/\/$/, '');

const isTemporaryFile = (uri) => normalizePath(uri).startsWith(`${normalizePath(TemporaryDirectoryPath)}/`);

export const files = {
  /** Copies the result of the document picker or the camera to `path`, and returns the size of the copy. */
  copyIn: (uri, path) =>
    runWithTemporaryPath(async (temporaryPath) => {
      await copyFile(decodeFileUri(uri), temporaryPath);
      const { size } = await stat(temporaryPath);
      await moveIntoFilesDirectory(temporaryPath, path);
      // The camera and the iOS picker leave their own copy, which would outlive the attachment and the session.
      if (isTemporaryFile(uri)) await removeIfExists(decodeFileUri(uri));
      return { sizeBytes: size };
    }),
  write: (path, data, encoding = 'utf8') =>
    runWithTemporaryPath(async (temporaryPath) => {
      await writeFile(temporaryPath, data, encoding);
      await moveIntoFilesDirectory(temporaryPath, path);
    }),
  exists: async (path) => exists(getAbsolutePath(path)),
  remove: async (path) => removeIfExists(getAbsolutePath(path)),
  getUri: async (path) => getFileUri(path),
  /** Rejects when no app can show the file. iOS decides by the extension of `path`, Android by `mime`. */
  open: async (path, mime) => {
    if (Platform.OS === 'ios') await BlobUtil.ios.presentPreview(getAbsolutePath(path));
    else await BlobUtil.android.actionViewIntent(getAbsolutePath(path), mime);
  },
};
