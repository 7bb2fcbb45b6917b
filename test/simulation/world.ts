import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { randomLcg } from 'd3-random';
import { verifyPurchase } from '@/api/billing';
import type { Archive } from '@/domain/backup/archive';
import type { StampedRow } from '@contract/rows';
import type { PullResponse, PushResponse } from '@contract/wire';
import { fakeServer } from '../../dev/fakeServer/fakeServer';
import { aDevice, type Device, MEMBER_EMAIL, OWNER_EMAIL } from '../device';
import { fakeReceipt } from '../fakeBilling';
import { storeLog } from '../storedLog';

const HOUR_MS = 3_600_000;
const DEVICES: [email: string, clockError: number][] = [
  [OWNER_EMAIL, 0],
  [OWNER_EMAIL, 30 * HOUR_MS],
  [MEMBER_EMAIL, -5 * HOUR_MS],
];

export interface SimulatedDevice extends Device {
  clockError: number;
  backup: Archive | null;
  /** Something for the driver to do while this device's next request is on its way. */
  interruption: (() => Promise<void>) | null;
}

function rowsIn(answer: string): StampedRow[] {
  const { rows = [], results = [] } = JSON.parse(answer) as Partial<PullResponse & PushResponse>;
  return [...rows, ...results.flatMap((result) => ('row' in result ? result.row : []))];
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Three devices of two accounts, with wrong clocks, on a network that drops and repeats messages. */
export async function createWorld(seed: number) {
  const random = randomLcg(seed / 4096);
  const clock = { now: Date.UTC(2024, 0, 1), error: 0 };
  const server = fakeServer(() => clock.now);
  const network = { isFaulty: false, pushes: [] as InternalAxiosRequestConfig<string>[] };
  const leaks: StampedRow[] = [];
  let ids = 0;

  const newId = () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const misbehaves = () => network.isFaulty && random() < 0.1;

  function hasRole(email: string, vehicleId: string) {
    return server.state.vehicles
      .get(vehicleId)
      ?.participants.some((person) => person.email === email && person.status === 'accepted');
  }

  async function connect(email: string, clockError: number): Promise<SimulatedDevice> {
    const extras: Omit<SimulatedDevice, keyof Device> = { clockError, backup: null, interruption: null };

    async function adapter(config: InternalAxiosRequestConfig<string>) {
      if (config.url === '/sync/push') network.pushes.push(config);
      const repeated = misbehaves() && pick(network.pushes);
      if (repeated) await server.adapter(repeated).catch(() => undefined);
      if (misbehaves()) throw new AxiosError('The request was dropped.');

      const response = await server.adapter(config);
      if (config.url?.startsWith('/sync/'))
        leaks.push(...rowsIn(String(response.data)).filter((row) => !hasRole(email, row.vehicleId)));
      const { interruption } = extras;
      extras.interruption = null;
      await interruption?.();
      if (misbehaves()) throw new AxiosError('The answer was dropped.');
      return response;
    }

    return Object.assign(extras, await aDevice({ adapter }, { email, newId }));
  }

  const devices: SimulatedDevice[] = [];
  for (const [email, clockError] of DEVICES) {
    const device = await connect(email, clockError);
    await storeLog(device.database, { plan: 'paid', vehicles: [] });
    await verifyPurchase(device.http, fakeReceipt('paid', email));
    devices.push(device);
  }
  return { leaks, random, pick, newId, clock, server, network, devices };
}
