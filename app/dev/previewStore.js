import { createStore } from 'jotai';
import { atomWithStorage } from 'jotai/utils';

/** The state that the fakes share with the control panel, apart from the app's own store. */
export const previewStore = createStore();

/** Returns an atom whose value survives a reload. */
export const createPersistentAtom = (key, initialValue) => atomWithStorage(`preview:${key}`, initialValue, undefined, { getOnInit: true });

/** Adds `item`, with a new `id`, to the start of the list in `listAtom`. */
export const prependItem = (listAtom, item) => previewStore.set(listAtom, (items) => [{ id: crypto.randomUUID(), ...item }, ...items]);
