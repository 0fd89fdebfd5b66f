import { assertRelativePath, encodePath } from '../../src/native/paths';
import { assertDiskHasSpace } from './disk';

// Cache Storage is a map from URL to blob that survives a reload.
const openCache = () => caches.open('files');

const getCacheKey = (path) => {
  assertRelativePath(path);
  return `${location.origin}/${encodePath(path)}`;
};

const findResponse = async (path) => (await openCache()).match(getCacheKey(path));

export const hasBlob = async (path) => Boolean(await findResponse(path));

export const readBlob = async (path) => {
  const response = await findResponse(path);
  if (!response) throw new Error(`no file exists at path="${path}"`);
  return response.blob();
};

export const writeBlob = async (path, blob) => {
  assertDiskHasSpace();
  const cache = await openCache();
  await cache.put(getCacheKey(path), new Response(blob));
};

/** Removes the blob at `path` and every blob under it. */
export const removeBlobs = async (path) => {
  const prefix = `${getCacheKey(path)}/`;
  const cache = await openCache();
  const requests = (await cache.keys()).filter(({ url }) => `${url}/`.startsWith(prefix));
  await Promise.all(requests.map((request) => cache.delete(request)));
};
