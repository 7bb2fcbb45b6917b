import * as iap from 'expo-iap';
import type { Refusal } from '@/domain/log/refusal';
import type { Entitlement } from '@/domain/tier/entitlement';
import { DAY_MS } from '@/domain/time/calendar';
import { PRODUCT_ID } from '@contract/store';
import type { Billing } from '../billing';
import type { EitherPurchase } from '../purchases';
import { storeBilling } from '../storeBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual<typeof iap>('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const store = jest.mocked(iap);
const NEXT_YEAR = Date.now() + 365 * DAY_MS;
const save = jest.fn<Promise<void>, [Entitlement]>();
let billing: Billing;

function aPurchase(fields: Partial<EitherPurchase> = {}) {
  return { productId: PRODUCT_ID, purchaseState: 'purchased', expirationDateIOS: NEXT_YEAR, ...fields } as iap.Purchase;
}

async function storeReports(purchase: iap.Purchase) {
  await jest.advanceTimersByTimeAsync(0);
  store.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
  await jest.advanceTimersByTimeAsync(0);
}

async function storeFails(code: iap.ErrorCode) {
  await jest.advanceTimersByTimeAsync(0);
  store.purchaseErrorListener.mock.lastCall?.[0](Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  jest.resetAllMocks();
  const product = { displayPrice: '11,99 €', subscriptionOffers: [{ offerTokenAndroid: 'base' }] };
  store.initConnection.mockResolvedValue(true);
  store.fetchProducts.mockResolvedValue([product as iap.ProductSubscription]);
  store.requestPurchase.mockResolvedValue([]);
  billing = storeBilling();
  billing.listen(save);
});

it('gives the store’s own price text', async () => {
  expect(await billing.getPrice()).toBe('11,99 €');
});

it('answers a purchase with its entitlement', async () => {
  const result = billing.buy();

  await storeReports(aPurchase());

  expect(await result).toMatchObject({ tier: 'paid', expiresAt: NEXT_YEAR });
});

it('answers a purchase that the App Store does not report a second time', async () => {
  store.requestPurchase.mockResolvedValue(aPurchase());
  store.getAvailablePurchases.mockResolvedValue([aPurchase()]);

  expect(await billing.buy()).toMatchObject({ tier: 'paid' });
});

it('takes a cancelled restore as no error', async () => {
  store.restorePurchases.mockRejectedValue({ code: iap.ErrorCode.UserCancelled });

  expect(await billing.restore()).toBe('cancelled');
});

it('does not finish a transaction until its entitlement is saved', async () => {
  save.mockReturnValue(new Promise(() => undefined));

  await storeReports(aPurchase());

  expect(save).toHaveBeenCalled();
  expect(store.finishTransaction).not.toHaveBeenCalled();
});

it('grants nothing for a pending purchase', async () => {
  const result = billing.buy();

  await storeReports(aPurchase({ purchaseState: 'pending' }));

  expect(await result).toBe('pending');
  expect(save).not.toHaveBeenCalled();
});

it.each([
  [iap.ErrorCode.UserCancelled, 'cancelled'],
  [iap.ErrorCode.DeferredPayment, 'pending'],
  [iap.ErrorCode.ServiceError, 'purchaseFailed'],
])('reads %s as %s', async (code, outcome) => {
  const result = billing.buy().catch((refusal: Refusal) => refusal.reason);

  await storeFails(code);

  expect(await result).toBe(outcome);
});

it('delivers a transaction replayed at launch', async () => {
  await storeReports(aPurchase());

  expect(save).toHaveBeenCalledWith(expect.objectContaining({ tier: 'paid' }));
  expect(store.finishTransaction).toHaveBeenCalledTimes(1);
});

it('finishes a replayed transaction from a past year without touching the entitlement', async () => {
  await storeReports(aPurchase({ expirationDateIOS: 1000 }));

  expect(save).not.toHaveBeenCalled();
  expect(store.finishTransaction).toHaveBeenCalledTimes(1);
});

it('trusts Google Play for 30 days', async () => {
  store.getAvailablePurchases.mockResolvedValue([aPurchase({ expirationDateIOS: undefined })]);

  expect((await billing.getStatus()).expiresAt).toBe(Date.now() + 30 * DAY_MS);
});

it('acknowledges a Play purchase that completed while the app was closed', async () => {
  store.getAvailablePurchases.mockResolvedValue([aPurchase({ isAcknowledgedAndroid: false })]);

  await billing.getStatus();

  expect(store.finishTransaction).toHaveBeenCalledTimes(1);
});

it('rejects, and does not answer "free", when the store is out of reach', async () => {
  store.initConnection.mockResolvedValue(false);

  await expect(billing.getStatus()).rejects.toMatchObject({ reason: 'storeUnavailable' });
});
