import type { RefusalReason } from '@/domain/log/refusal';
import { aFillUp } from '@test/builders';
import { aDevice, type Device } from '@test/device';
import { storeLog } from '@test/storedLog';
import { type FakeServer, fakeServer, type Switches } from '../../../../dev/fakeServer/fakeServer';
import { createSyncScheduler, type SyncScheduler, type SyncStatus } from '../scheduler';

let server: FakeServer;
let phone: Device;
let scheduler: SyncScheduler;
let status: SyncStatus;

beforeEach(async () => {
  server = fakeServer();
  phone = await aDevice(server);
  await storeLog(phone.database, {});
  await phone.sync();
  await phone.save(aFillUp());
  scheduler = createSyncScheduler(phone, phone.secrets, {
    onStatus: (next) => (status = next),
    onFinished: () => undefined,
  });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it.each<[string, Switches, RefusalReason]>([
  ['a timeout', { delayMs: 8001 }, 'serverUnreachable'],
  ['an unreachable server', { offline: true }, 'serverUnreachable'],
  ['a lost answer', { losesAnswers: true }, 'serverUnreachable'],
  ['a 503', { status: 503 }, 'serverFailed'],
  ['a 401', { status: 401 }, 'signedOut'],
  ['a 426', { status: 426 }, 'outdatedApp'],
])('reports %s and keeps the change queued', async (_, switches, reason) => {
  server.setSwitches(switches);

  await Promise.all([scheduler.now(), jest.advanceTimersByTimeAsync(8000)]);

  expect(status).toMatchObject({ state: 'error', error: { reason } });
  expect(await phone.stored.fillUps()).toMatchObject([{ pending: true }]);
});

it('reports a partial pull and deletes nothing', async () => {
  await phone.sync();
  server.setSwitches({ partial: true });

  await scheduler.now();

  expect(status).toMatchObject({ state: 'error', error: { reason: 'partialAnswer' } });
  expect(await phone.stored.fillUps()).toHaveLength(1);
});

it('catches up by itself once the server is back', async () => {
  server.setSwitches({ offline: true });
  await scheduler.now();

  server.setSwitches({});
  await jest.advanceTimersByTimeAsync(2000);

  expect([status.state, await phone.unsent()]).toEqual(['upToDate', 0]);
});

it('backs off while the server stays down', async () => {
  server.setSwitches({ offline: true });
  server.requests.length = 0;

  await scheduler.now();
  await jest.advanceTimersByTimeAsync(70_000);

  expect(server.requests).toHaveLength(6);
});

it('drops the answer to a cancelled sync', async () => {
  server.setSwitches({ meanwhile: () => scheduler.cancel() });

  await scheduler.now();

  expect(await phone.unsent()).toBe(1);
});
