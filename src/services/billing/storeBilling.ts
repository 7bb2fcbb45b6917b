import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { Refusal } from '@/domain/log/refusal';
import { type Entitlement, isPaidNow } from '@/domain/tier/entitlement';
import { APP_ID, PRODUCT_ID } from '@contract/store';
import type { Billing, BuyResult, SaveEntitlement } from './billing';
import { type EitherPurchase, entitlementFrom, isOurSubscription } from './purchases';

/** Connecting again costs nothing while connected, and mends a connection that Play has dropped. */
async function atStore<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    if (!(await iap.initConnection())) throw new Error('The store refused the connection.');
    return await call();
  } catch {
    throw new Refusal('storeUnavailable');
  }
}

async function fetchProduct() {
  const products = await atStore(() => iap.fetchProducts({ skus: [PRODUCT_ID], type: 'subs' }));
  const product = products?.[0];
  if (!product) throw new Refusal('storeUnavailable');
  return product;
}

async function activePurchase(): Promise<EitherPurchase | undefined> {
  return (await atStore(() => iap.getAvailablePurchases())).find(isOurSubscription);
}

function requestSubscription(product: iap.ProductOrSubscription) {
  const offerToken = product.subscriptionOffers?.[0]?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku: PRODUCT_ID, offerToken }] : [];
  return iap.requestPurchase({
    type: 'subs',
    request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID], subscriptionOffers } },
  });
}

/** The App Store and Google Play, through expo-iap. */
export function storeBilling(): Billing {
  let save: SaveEntitlement | undefined;
  // The store reports the end of a purchase to the listeners, which answer the waiting `buy` through this.
  let answerBuyer: ((result: BuyResult | Promise<BuyResult>) => void) | undefined;

  /** Saves first: a transaction that is not finished comes again at the next launch, and a finished one never does. */
  async function deliver(purchase: iap.Purchase): Promise<void> {
    const entitlement = entitlementFrom(purchase);
    if (isPaidNow(entitlement)) {
      answerBuyer?.(entitlement);
      await save?.(entitlement);
    }
    await iap.finishTransaction({ purchase, isConsumable: false });
  }

  async function getStatus(): Promise<Entitlement> {
    const purchase = await activePurchase();
    // Play refunds a purchase left unacknowledged for three days, and does not replay it to the listener.
    if (purchase?.isAcknowledgedAndroid === false) await deliver(purchase).catch(console.warn);
    return entitlementFrom(purchase);
  }

  async function outcomeOf({ code }: { code?: iap.ErrorCode }): Promise<BuyResult> {
    if (code === iap.ErrorCode.UserCancelled) return 'cancelled';
    if (code === iap.ErrorCode.DeferredPayment || code === iap.ErrorCode.Pending) return 'pending';
    if (code === iap.ErrorCode.AlreadyOwned) return getStatus();
    throw new Refusal('purchaseFailed');
  }

  function onPurchase(purchase: iap.Purchase) {
    if (isOurSubscription(purchase)) deliver(purchase).catch(console.warn);
    else if (purchase.purchaseState === 'pending') answerBuyer?.('pending');
  }

  /** On iOS a request ends with its one purchase, which the listener never gets if it has seen that one before. */
  function onRequestEnded(purchase: iap.Purchase | iap.Purchase[] | null) {
    if (purchase && !Array.isArray(purchase)) answerBuyer?.(getStatus());
  }

  function onError(error: { code?: iap.ErrorCode }) {
    answerBuyer?.(outcomeOf(error));
    answerBuyer = undefined;
  }

  return {
    getStatus,
    getPrice: async () => (await fetchProduct()).displayPrice,
    restore: () => atStore(() => iap.restorePurchases().then(getStatus, outcomeOf)),
    manage: () => atStore(() => iap.deepLinkToSubscriptions({ skuAndroid: PRODUCT_ID, packageNameAndroid: APP_ID })),

    async getReceipt() {
      const token = (await activePurchase())?.purchaseToken;
      return token ? { store: Platform.OS === 'ios' ? 'apple' : 'google', token } : null;
    },

    listen(saveEntitlement) {
      save = saveEntitlement;
      const listeners = [iap.purchaseUpdatedListener(onPurchase), iap.purchaseErrorListener(onError)];
      return () => listeners.forEach((listener) => listener.remove());
    },

    async buy() {
      const product = await fetchProduct();
      const result = new Promise<BuyResult>((resolve) => (answerBuyer = resolve));
      requestSubscription(product).then(onRequestEnded, onError);
      return result.finally(() => (answerBuyer = undefined));
    },
  };
}
