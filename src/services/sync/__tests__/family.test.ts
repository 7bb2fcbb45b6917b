import { removeParticipant } from '@/api/shares';
import { readArchive } from '@/domain/backup/archive';
import { createBackup, restoreBackup } from '@/services/backup/backup';
import { deleteVehicle } from '@/services/log/editVehicles';
import { aFillUp, METRIC, VEHICLE_ID } from '@test/builders';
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
  const archive = readArchive(await owner.database.read((sql) => createBackup(sql, METRIC)));
  await member.save(entry);
  await member.sync();
  await owner.sync();

  await owner.database.write((sql) => restoreBackup(sql, archive, METRIC));
  await owner.sync();

  expect(await owner.stored.fillUps()).toContainEqual(expect.objectContaining(entry));
});

it('leaves a shared-in vehicle out of a member’s backup', async () => {
  expect(readArchive(await member.database.read((sql) => createBackup(sql, METRIC))).rows).toEqual([]);
});
