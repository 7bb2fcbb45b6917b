import { randomUUID } from 'node:crypto';
import { androidpublisher } from '@googleapis/androidpublisher';
import express from 'express';
import { DAY_MS } from '@/domain/time/calendar';
import { type AccountTier, APP_ID, PRODUCT_ID } from '@contract/store';
import { aCaller, type Caller } from '@test/caller';
import { serveOnLoopback } from '@test/loopback';
import { type RealServer, startRealServer } from '@test/realServer';
import { googleVerifier } from '../google';

const NEXT_YEAR = new Date(Date.now() + 365 * DAY_MS).toISOString();

/** By token: a subscription, or the status with which Google fails. */
const play = new Map<string, object | number>();
let google: Awaited<ReturnType<typeof serveOnLoopback>>;
let server: RealServer;
let buyer: Caller;

beforeAll(async () => {
  google = await serveOnLoopback(
    express().get(
      `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens/:token`,
      ({ params }, response) => {
        const answer = play.get(params.token) ?? 400;
        response.status(typeof answer === 'number' ? answer : 200).json(answer);
      },
    ),
  );
  const publisher = androidpublisher({ version: 'v3', rootUrl: google.url, fetchImplementation: fetch });
  server = await startRealServer({ receiptVerifier: { google: googleVerifier(publisher) } });
});

beforeEach(async () => void (buyer = await aCaller(server)));

afterAll(async () => {
  google.close();
  await server.stop();
});

function aToken({
  token = String(randomUUID()),
  state = 'ACTIVE',
  productId = PRODUCT_ID,
  expiryTime = NEXT_YEAR,
  linkedPurchaseToken = '',
} = {}) {
  play.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    linkedPurchaseToken,
    lineItems: [{ productId, expiryTime }],
  });
  return token;
}

async function answerTo(caller: Caller, token?: string) {
  const { status, data } = await caller.http.post<AccountTier>(
    '/billing/verify',
    token ? { store: 'google', token } : {},
  );
  return status === 200 ? data.tier : status;
}

function letADayPass() {
  return server.pool.query('UPDATE purchases SET checked_at = checked_at - $1', [DAY_MS]);
}

it.each([
  ['an active subscription', 'paid', () => aToken()],
  ['a cancelled one with time left', 'paid', () => aToken({ state: 'CANCELED' })],
  ['an expired one', 'free', () => aToken({ state: 'CANCELED', expiryTime: '2020-01-01T00:00:00Z' })],
  ['a refunded one', 'free', () => aToken({ state: 'EXPIRED' })],
  ['a pending one', 'free', () => aToken({ state: 'PENDING' })],
  ['another product', 400, () => aToken({ productId: 'other' })],
  ['a forged token', 400, () => 'forged'],
])('answers %s with %s', async (_, answer, token) => {
  expect(await answerTo(buyer, token())).toBe(answer);
});

it('retires the purchase that a new one replaces', async () => {
  const old = aToken();
  await answerTo(buyer, old);

  await answerTo(await aCaller(server), aToken({ linkedPurchaseToken: old }));

  expect(await answerTo(buyer, old)).toBe('free');
});

it('learns of a refund once a day has passed', async () => {
  const token = aToken();
  await answerTo(buyer, token);
  aToken({ token, state: 'EXPIRED' });

  await letADayPass();

  expect(await answerTo(buyer)).toBe('free');
});

it('keeps the last answer while Google is down', async () => {
  const token = aToken();
  await answerTo(buyer, token);
  play.set(token, 503);

  await letADayPass();

  expect(await answerTo(buyer)).toBe('paid');
});
