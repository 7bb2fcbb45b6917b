import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { randomLcg } from 'd3-random';
import type { Archive } from '@/domain/backup/archive';
import { fakeServer } from '../../dev/fakeServer/fakeServer';
import { aDevice, type Device, OWNER_EMAIL } from '../device';
import { storeLog } from '../storedLog';

const HOUR_MS = 3_600_000;
const CLOCK_ERRORS = [0, 30 * HOUR_MS, -5 * HOUR_MS];

export interface SimulatedDevice extends Device {
  clockError: number;
  backup: Archive | null;
  /** Something for the driver to do while this device's next request is on its way. */
  interruption: (() => Promise<void>) | null;
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Three devices with wrong clocks and one server, joined by a network that drops and repeats messages. */
export async function createWorld(seed: number) {
  const random = randomLcg(seed / 4096);
  const clock = { now: Date.UTC(2024, 0, 1), error: 0 };
  const server = fakeServer(() => clock.now);
  const network = { isFaulty: false, pushes: [] as InternalAxiosRequestConfig<string>[] };
  let ids = 0;

  const newId = () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;
  const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
  const misbehaves = () => network.isFaulty && random() < 0.1;

  async function connect(email: string, clockError: number): Promise<SimulatedDevice> {
    const extras: Omit<SimulatedDevice, keyof Device> = { clockError, backup: null, interruption: null };

    async function adapter(config: InternalAxiosRequestConfig<string>) {
      if (config.url === '/sync/push') network.pushes.push(config);
      const repeated = misbehaves() && pick(network.pushes);
      if (repeated) await server.adapter(repeated).catch(() => undefined);
      if (misbehaves()) throw new AxiosError('The request was dropped.');

      const response = await server.adapter(config);
      const { interruption } = extras;
      extras.interruption = null;
      await interruption?.();
      if (misbehaves()) throw new AxiosError('The answer was dropped.');
      return response;
    }

    return Object.assign(extras, await aDevice({ adapter }, { email, newId }));
  }

  const devices: SimulatedDevice[] = [];
  for (const clockError of CLOCK_ERRORS) devices.push(await connect(OWNER_EMAIL, clockError));
  for (const { database } of devices) await storeLog(database, { plan: 'paid', vehicles: [] });
  return { random, pick, newId, clock, server, network, devices };
}
