import { atom } from 'jotai';
import { previewStore } from '../previewStore';

export const isDiskFullAtom = atom(false);

export const assertDiskHasSpace = () => {
  if (previewStore.get(isDiskFullAtom)) throw new Error('database or disk is full');
};
