import { readStuckRows } from '@/db/logRows/outbox';
import { readAllRows } from '@/db/logRows/stamped';
import { rowKey } from '@/domain/backup/archive';
import { groupedBy } from '@/domain/log/groups';
import type { StampedRow } from '@contract/rows';
import type { ServedRow } from '@contract/wire';
import { simulate } from '@test/simulation/simulate';
import { createWorld, type World } from '@test/simulation/world';
import { roleOn } from '../../../../dev/fakeServer/state';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 15) }, (_, index) => index + 1);

function versions(rows: StampedRow[]) {
  return Object.fromEntries(rows.map((row) => [rowKey(row), [row.updatedAt, row.data]]));
}

describe.each(SEEDS)('seed %d', (seed) => {
  let world: World;
  let written: StampedRow[];
  let onServer: ServedRow[];

  beforeAll(async () => {
    world = await createWorld(seed);
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => world.clock.now + world.clock.error);
    written = await simulate(world).finally(() => clock.mockRestore());
    onServer = [...world.server.state.vehicles.values()].flatMap(({ rows }) => [...rows.values()]);
  });

  it('leaves every device with what the server has', async () => {
    for (const { database, account } of world.devices) {
      const stuck = new Set((await database.read(readStuckRows)).map(rowKey));
      const mayRead = (id: string) => (roleOn(world.server.state.vehicles.get(id), account) ?? 'removed') !== 'removed';
      const isSettled = (row: StampedRow) => mayRead(row.vehicleId) && !stuck.has(rowKey(row));

      expect(versions((await database.read(readAllRows)).filter(isSettled))).toEqual(
        versions(onServer.filter(isSettled)),
      );
    }
  });

  it('sends no row to someone without a role', () => {
    expect(world.leaks).toEqual([]);
  });

  it('loses no write, except to one stamped at least as late', async () => {
    const stuck = await Promise.all(world.devices.map(({ database }) => database.read(readStuckRows)));
    const survivors = groupedBy([...onServer, ...stuck.flat()], rowKey);

    expect(
      written.filter((row) => !survivors.get(rowKey(row))?.some(({ updatedAt }) => updatedAt >= row.updatedAt)),
    ).toEqual([]);
  });
});
