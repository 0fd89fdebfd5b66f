import { hasBlob, readBlob, removeBlobs, writeBlob } from './blobStorage';
import { shareSheet } from './shareSheet';

const decodeBase64 = (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

export const files = {
  copyIn: async (uri, path) => {
    const blob = await (await fetch(uri)).blob();
    await writeBlob(path, blob);
    return { sizeBytes: blob.size };
  },
  write: async (path, data, encoding = 'utf8') => writeBlob(path, new Blob([encoding === 'base64' ? decodeBase64(data) : data])),
  exists: hasBlob,
  remove: removeBlobs,
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  open: async (path, mime) => {
    await shareSheet.shareFile({ path, mime });
  },
};
