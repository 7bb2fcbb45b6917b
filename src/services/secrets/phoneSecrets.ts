import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from './secrets';

const KEY = 'sessionToken';

export const phoneSecrets: Secrets = {
  readToken: () => getItemAsync(KEY),
  // A sync can still be running when the phone is locked and pocketed.
  writeToken: (token) => setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clearToken: () => deleteItemAsync(KEY),
};
