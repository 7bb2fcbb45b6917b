import type { Secrets } from './secrets';

const KEY = 'sessionToken';

/** A browser has no secure store. Its storage is at least closed to every other origin. */
export const desktopSecrets: Secrets = {
  readToken: async () => localStorage.getItem(KEY),
  writeToken: async (token) => localStorage.setItem(KEY, token),
  clearToken: async () => localStorage.removeItem(KEY),
};
