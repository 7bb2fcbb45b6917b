import { readStampedRows } from '@/db/logRows/stamped';
import { rowKey } from '@/domain/backup/archive';
import { Refusal } from '@/domain/log/refusal';
import type { StampedRow } from '@contract/rows';
import { DRIVER_ACTIONS, OPENING_ACTIONS, SHARING_ACTIONS } from './actions';
import type { SimulatedDevice, World } from './world';

const STEPS = 60;

function ignoreRefusal(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
}

/** Plays one seeded history, lets the network heal, and syncs everyone. Gives each device's last write of each row. */
export async function simulate(world: World): Promise<StampedRow[]> {
  const { clock, devices, network, pick, random } = world;
  const written = new Map<string, StampedRow>();

  async function act(device: SimulatedDevice, action = pick([...DRIVER_ACTIONS, ...SHARING_ACTIONS])) {
    await action?.(device, world).catch(ignoreRefusal);
    const unsent = (condition: string) =>
      device.database.read((sql) => readStampedRows(sql, `SELECT * FROM log_rows WHERE pending AND ${condition}`));
    const keyOf = (row: StampedRow) => `${devices.indexOf(device)} ${rowKey(row)}`;
    for (const row of await unsent('true')) written.set(keyOf(row), row);
    // A restore drops the device's own last edit of a vehicle, and the server may decline to delete that vehicle.
    for (const row of await unsent('by_restore AND deleted')) written.delete(keyOf(row));
  }

  function turnTo(device: SimulatedDevice) {
    clock.now += Math.floor(random() * 3);
    clock.error = device.clockError;
  }

  for (const device of devices) for (const action of OPENING_ACTIONS) await act(device, action);

  network.isFaulty = true;
  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    if (!device) continue;
    turnTo(device);
    if (random() < 0.6) await act(device);
    else {
      device.interruption = random() < 0.3 ? () => act(device) : null;
      await device.sync().catch(ignoreRefusal);
      device.interruption = null;
    }
  }

  network.isFaulty = false;
  for (const device of [...devices, ...devices, ...devices]) {
    turnTo(device);
    await device.sync();
  }
  return [...written.values()];
}
