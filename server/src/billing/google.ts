import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { APP_ID, PRODUCT_ID } from '@contract/store';
import { STORE_TIMEOUT_MS, type StoreVerifier } from './verifier';

/** "Canceled" only means that it will not renew. */
const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map((state) => `SUBSCRIPTION_STATE_${state}`);

/** Google's answers for a token that it never issued, or has forgotten. */
const unknownToken = z.object({ status: z.literal([400, 404, 410]) });

function nullIfUnknown(error: unknown): null {
  if (unknownToken.safeParse(error).success) return null;
  throw error;
}

export function googleVerifier(publisher: androidpublisher_v3.Androidpublisher): StoreVerifier {
  return {
    identify: async (token) => token,

    async statusOf(token) {
      const answer = await publisher.purchases.subscriptionsv2
        .get({ packageName: APP_ID, token }, { retry: false, timeout: STORE_TIMEOUT_MS })
        .catch(nullIfUnknown);
      const { lineItems, subscriptionState, linkedPurchaseToken } = answer?.data ?? {};
      const item = lineItems?.find(({ productId }) => productId === PRODUCT_ID);
      if (!item) return null;
      if (!item.expiryTime || !PAID_STATES.includes(subscriptionState ?? '')) return { expiresAt: 0 };
      return { expiresAt: Date.parse(item.expiryTime), replaces: linkedPurchaseToken ?? undefined };
    },
  };
}
