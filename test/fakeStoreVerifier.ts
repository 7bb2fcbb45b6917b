import type { StoreVerifier } from '../server/src/billing/verifier';
import { entitlementFor } from './fakeBilling';

/** Believes the receipts of the fake billing, each of which says what plan it is for. */
export function fakeStoreVerifier(): StoreVerifier {
  const lapsed = new Set<string>();
  return {
    async identify(token) {
      const [id = '', plan] = token.split(':');
      if (plan === 'paid') lapsed.delete(id);
      else lapsed.add(id);
      return plan ? id : null;
    },
    statusOf: async (id) => ({ expiresAt: entitlementFor(lapsed.has(id) ? 'lapsed' : 'paid').expiresAt ?? 0 }),
  };
}
