import { assertDiskHasSpace } from './disk';

export const createStorage = (namespace) => ({
  get: async (key) => localStorage.getItem(`${namespace}:${key}`),
  set: async (key, value) => {
    assertDiskHasSpace();
    localStorage.setItem(`${namespace}:${key}`, value);
  },
  remove: async (key) => localStorage.removeItem(`${namespace}:${key}`),
});
