import { jest } from '@jest/globals';
import { assertRelativePath } from '../src/native/paths';

const rejectTransfer = () => Promise.reject(new Error('transfer has no scripted response'));

/** Returns an in-memory `device.files`. `contents` maps each path to the data written or the URI copied. Transfers fail until they are mocked. */
export const createFakeFiles = () => {
  const contents = new Map();
  const write = async (path, data) => {
    assertRelativePath(path);
    contents.set(path, data);
  };

  return {
    contents,
    write,
    copyIn: jest.fn(async (uri, path) => {
      await write(path, uri);
      return { sizeBytes: 2048 };
    }),
    exists: async (path) => contents.has(path),
    remove: async (path) => {
      for (const filePath of [...contents.keys()]) {
        if (`${filePath}/`.startsWith(`${path}/`)) contents.delete(filePath);
      }
    },
    getUri: async (path) => `file:///${path}`,
    open: jest.fn(async () => {}),
    upload: jest.fn(rejectTransfer),
    download: jest.fn(rejectTransfer),
  };
};
