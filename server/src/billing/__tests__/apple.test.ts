import { randomUUID } from 'node:crypto';
import { AppStoreServerAPIClient, type JWSTransactionDecodedPayload, Status } from '@apple/app-store-server-library';
import express from 'express';
import { DAY_MS } from '@/domain/time/calendar';
import { type AccountTier, APP_ID, PRODUCT_ID } from '@contract/store';
import { aCaller } from '@test/caller';
import { serveOnLoopback } from '@test/loopback';
import { type RealServer, startRealServer } from '@test/realServer';
import { aSigningChain } from '@test/signingChain';
import { appleVerifier } from '../apple';

const NEXT_YEAR = Date.now() + 365 * DAY_MS;
const chain = aSigningChain();
const latest = new Map<string, object>();
let appStore: Awaited<ReturnType<typeof serveOnLoopback>>;
let server: RealServer;

beforeAll(async () => {
  appStore = await serveOnLoopback(
    express().get('/inApps/v1/subscriptions/:id', ({ params }, response) =>
      response.json({ data: [{ lastTransactions: [latest.get(params.id)] }] }),
    ),
  );
  const apple = appleVerifier({
    rootCertificate: chain.rootCertificate,
    appAppleId: 1,
    checksRevocation: false,
    // The client has no setting for its address.
    clientFor: (environment) =>
      Object.defineProperty(
        new AppStoreServerAPIClient(chain.privateKey, 'key', 'issuer', APP_ID, environment),
        'urlBase',
        { value: appStore.url },
      ),
  });
  server = await startRealServer({ receiptVerifier: { apple } });
});

afterAll(async () => {
  appStore.close();
  await server.stop();
});

/** Makes a subscription known to the App Store, and gives the token that a phone would hold for it. */
function aToken(fields: JWSTransactionDecodedPayload = {}, status = Status.ACTIVE, signer = chain): string {
  const originalTransactionId = randomUUID();
  const transaction = {
    originalTransactionId,
    bundleId: APP_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    expiresDate: NEXT_YEAR,
    ...fields,
  };
  const signedRenewalInfo = chain.signed({ environment: transaction.environment, gracePeriodExpiresDate: NEXT_YEAR });
  latest.set(originalTransactionId, {
    originalTransactionId,
    status,
    signedTransactionInfo: chain.signed(transaction),
    signedRenewalInfo,
  });
  return signer.signed(transaction);
}

async function answerTo(token: string) {
  const { status, data } = await (
    await aCaller(server)
  ).http.post<AccountTier>('/billing/verify', { store: 'apple', token });
  return status === 200 ? data.tier : status;
}

it.each([
  ['an active subscription', 'paid', () => aToken()],
  ['one from the sandbox', 'paid', () => aToken({ environment: 'Sandbox' })],
  ['one in its grace period', 'paid', () => aToken({ expiresDate: 1000 }, Status.BILLING_GRACE_PERIOD)],
  ['an expired one', 'free', () => aToken({ expiresDate: 1000 }, Status.EXPIRED)],
  ['a refunded one', 'free', () => aToken({ revocationDate: 1000 }, Status.REVOKED)],
  ['one signed by someone else', 400, () => aToken({}, Status.ACTIVE, aSigningChain())],
  ['one from local testing', 400, () => aToken({ environment: 'LocalTesting' })],
  ['another product', 400, () => aToken({ productId: 'other' })],
  ['another app', 400, () => aToken({ bundleId: 'other' })],
  ['nonsense', 400, () => 'nonsense'],
])('answers %s with %s', async (_, answer, token) => {
  expect(await answerTo(token())).toBe(answer);
});

it('leaves a purchase with the first account to bring it', async () => {
  const token = aToken();

  expect([await answerTo(token), await answerTo(token)]).toEqual(['paid', 409]);
});
