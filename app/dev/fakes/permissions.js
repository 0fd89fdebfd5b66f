import { atom } from 'jotai';
import { PermissionDeniedError } from '../../src/utils/PermissionDeniedError';
import { createPersistentAtom, previewStore } from '../previewStore';

/** Each value is "ask", "granted" or "denied". */
export const permissionAtoms = {
  notifications: createPersistentAtom('permission:notifications', 'ask'),
  calendar: createPersistentAtom('permission:calendar', 'ask'),
  camera: createPersistentAtom('permission:camera', 'ask'),
};

/** The unanswered prompts, oldest first: `{permission, resolve}`. */
export const permissionPromptsAtom = atom([]);

export const getPermissionStatus = (permission) => previewStore.get(permissionAtoms[permission]);

export const assertPermission = (permission) => {
  if (getPermissionStatus(permission) !== 'granted') throw new PermissionDeniedError(permission);
};

/** Prompts on the phone if the status of `permission` is "ask", and waits for the answer. */
export const promptForPermission = async (permission) => {
  if (getPermissionStatus(permission) !== 'ask') return;
  await new Promise((resolve) => previewStore.set(permissionPromptsAtom, (prompts) => [...prompts, { permission, resolve }]));
};

export const answerPermissionPrompt = (prompt, status) => {
  previewStore.set(permissionAtoms[prompt.permission], status);
  previewStore.set(permissionPromptsAtom, (prompts) => prompts.filter((otherPrompt) => otherPrompt !== prompt));
  prompt.resolve();
};
