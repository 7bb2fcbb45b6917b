import type { Purchase, PurchaseAndroid, PurchaseIOS } from 'expo-iap';
import { type Entitlement, freeEntitlement, paidUntil } from '@/domain/tier/entitlement';
import { DAY_MS } from '@/domain/time/calendar';
import { PRODUCT_ID } from '@contract/store';

/** Google Play tells the device no expiry date, so each good answer from it is trusted for this long. */
const PLAY_TRUST_MS = 30 * DAY_MS;

export type EitherPurchase = Purchase & Partial<Omit<PurchaseIOS & PurchaseAndroid, 'transactionId'>>;

export function isOurSubscription({ productId, purchaseState }: Purchase): boolean {
  return productId === PRODUCT_ID && purchaseState === 'purchased';
}

export function entitlementFrom(purchase: EitherPurchase | undefined): Entitlement {
  if (!purchase || purchase.revocationDateIOS || purchase.isSuspendedAndroid) return freeEntitlement();
  if (!purchase.expirationDateIOS) return paidUntil(Date.now() + PLAY_TRUST_MS);
  return paidUntil(Math.max(purchase.expirationDateIOS, purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0));
}
