import type { Secrets } from '@/services/secrets/secrets';

export function fakeSecrets(token: string | null = null): Secrets {
  return {
    readToken: async () => token,
    writeToken: async (next) => void (token = next),
    clearToken: async () => void (token = null),
  };
}
