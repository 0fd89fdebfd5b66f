import { atom } from 'jotai';
import { prependItem } from '../previewStore';
import { readBlob } from './blobStorage';

export const sharedItemsAtom = atom([]);

export const shareSheet = {
  shareFile: async ({ path, mime }) => {
    const blob = new Blob([await readBlob(path)], { type: mime });
    prependItem(sharedItemsAtom, { name: path.split('/').at(-1), url: URL.createObjectURL(blob) });
    return true;
  },
  shareText: async (text) => {
    prependItem(sharedItemsAtom, { text });
    return true;
  },
};
