import type { KeyValueStorage } from '../../src/platform/app-dependencies';

export const storage: KeyValueStorage = {
  getString: key => localStorage.getItem(key) ?? undefined,
  getAllKeys: () => Object.keys(localStorage),
  set: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
  clearAll: () => localStorage.clear(),
};
