import { atom, useSetAtom } from 'jotai';

export const toastAtom = atom(null);

const showToastAtom = atom(null, (get, set, message, { isError = false } = {}) => set(toastAtom, { message, isError }));

/** Returns `showToast(message, { isError })`. */
export const useToast = () => useSetAtom(showToastAtom);
