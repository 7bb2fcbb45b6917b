import { removeParticipant } from '@/api/shares';
import { changeVehicle, deleteVehicle } from '@/services/log/editVehicles';
import { aFillUp, aVehicle, VEHICLE_ID } from '@test/builders';
import { aFamily, type Device } from '@test/device';
import { type FakeServer, fakeServer } from '../../../../dev/fakeServer/fakeServer';
import { readStuckChanges } from '../stuckChanges';

let server: FakeServer;
let owner: Device;
let member: Device;
const entry = aFillUp({ notes: 'from the member' });

beforeEach(async () => {
  server = fakeServer();
  ({ owner, member } = await aFamily(server));
});

async function removeMember() {
  const [vehicle] = await owner.stored.vehicles();
  await removeParticipant(owner.http, VEHICLE_ID, vehicle?.participants[1]?.id ?? '');
}

async function deleteTheVehicle() {
  await owner.database.write((sql) => deleteVehicle(sql, VEHICLE_ID));
  await owner.sync();
}

it.each([
  ['removed', removeMember],
  ['viewer', async () => server.setSwitches({ forbidden: true })],
  ['vehicleDeleted', deleteTheVehicle],
])('keeps an editor’s unsent entry when it is stuck as %s', async (reason, change) => {
  await member.save(entry);
  await change();

  await member.sync();

  expect(await member.database.read(readStuckChanges)).toMatchObject([
    { reason, logbook: { history: { entries: [{ fillUp: entry }] } } },
  ]);
});

it('leaves a removed member the old copy', async () => {
  await removeMember();

  await member.sync();

  expect(await member.stored.logbooks()).toMatchObject([{ vehicle: { role: 'removed' }, history: { entries: [{}] } }]);
});

it('leaves a member’s entry alone when the owner restores a backup from before it', async () => {
  const archive = await owner.backUp();
  await member.save(entry);
  await member.sync();
  await owner.sync();

  await owner.restore(archive);
  await owner.sync();

  expect(await owner.stored.fillUps()).toContainEqual(expect.objectContaining(entry));
});

it('leaves a shared-in vehicle out of a member’s backup', async () => {
  expect((await member.backUp()).rows).toEqual([]);
});

it('brings a member’s entries back when the owner restores a deleted vehicle', async () => {
  await member.save(entry);
  await member.sync();
  await owner.sync();
  const archive = await owner.backUp();
  await deleteTheVehicle();

  await owner.restore(archive);
  await owner.sync();
  await member.sync();

  expect(await member.stored.fillUps()).toHaveLength(2);
});

it('leaves a shared vehicle whole when the owner restores a backup that lacks it', async () => {
  await owner.restore({ ...(await owner.backUp()), rows: [] });

  await owner.sync();

  expect(await owner.stored.fillUps()).toHaveLength(1);
});

it('keeps the figure of a member’s entry that crosses with a change of currency', async () => {
  await member.save(entry);
  await owner.database.write((sql) => changeVehicle(sql, VEHICLE_ID, aVehicle({ currency: 'JPY' })));

  await member.sync();
  await owner.sync();

  const [logbook] = await owner.stored.logbooks();
  expect(logbook?.history.entries.map(({ fillUp }) => fillUp.totalCost)).toEqual([60, 60]);
});
