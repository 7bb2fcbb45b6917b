import { undoRestore } from '@/services/backup/backup';
import { deleteVehicle } from '@/services/log/editVehicles';
import { aFillUp, VEHICLE_ID } from '@test/builders';
import { aDevice, type Device } from '@test/device';
import { storeLog } from '@test/storedLog';
import { type FakeServer, fakeServer } from '../../../../dev/fakeServer/fakeServer';
import { readStuckChanges } from '../stuckChanges';

let server: FakeServer;
let phone: Device;
let tablet: Device;
const fillUp = aFillUp({ notes: 'original' });

beforeEach(async () => {
  server = fakeServer();
  phone = await aDevice(server);
  tablet = await aDevice(server);
  await storeLog(phone.database, { fillUps: [fillUp] });
  await phone.sync();
  await tablet.sync();
});

it('takes one request when there is nothing to do', async () => {
  server.requests.length = 0;

  await phone.sync();

  expect(server.requests).toEqual(['GET /sync/pull']);
});

it('carries a long history over in pages', async () => {
  await storeLog(phone.database, { fillUps: Array.from({ length: 700 }, () => aFillUp({ notes: '€'.repeat(2000) })) });

  await phone.sync();
  await tablet.sync();

  expect(await tablet.stored.fillUps()).toHaveLength(701);
});

it('sends again a row that was edited during its own push', async () => {
  await phone.save({ ...fillUp, notes: 'first' });
  server.setSwitches({
    meanwhile() {
      server.setSwitches({});
      return phone.save({ ...fillUp, notes: 'second' });
    },
  });

  await phone.sync();
  await tablet.sync();

  expect(await tablet.stored.fillUps()).toMatchObject([{ notes: 'second' }]);
});

it('stores a row once when the answer to its push was lost', async () => {
  await phone.save(aFillUp());
  server.setSwitches({ losesAnswers: true });
  await expect(phone.sync()).rejects.toThrow('serverUnreachable');

  server.setSwitches({});
  await phone.sync();
  await tablet.sync();

  expect(await tablet.stored.fillUps()).toHaveLength(2);
});

it('keeps a fill-up gone on both devices after restoring a backup from before it', async () => {
  const archive = await phone.backUp();
  await phone.save(aFillUp());
  await phone.sync();
  await tablet.sync();

  await phone.restore(archive);
  for (const device of [phone, tablet, phone]) await device.sync();

  expect([await phone.stored.fillUps(), await tablet.stored.fillUps()]).toMatchObject([[fillUp], [fillUp]]);
});

it('keeps an unsent fill-up whose vehicle was deleted elsewhere', async () => {
  await tablet.save(aFillUp({ notes: 'unsent' }));
  await phone.database.write((sql) => deleteVehicle(sql, VEHICLE_ID));

  await phone.sync();
  await tablet.sync();

  expect(await tablet.database.read(readStuckChanges)).toMatchObject([
    { reason: 'vehicleDeleted', count: 1, logbook: { vehicle: { name: 'Civic' } } },
  ]);
});

it('gives new ids to a vehicle whose id belongs to another account', async () => {
  const buyer = await aDevice(server, { email: 'buyer@example.com' });
  await storeLog(buyer.database, { fillUps: [fillUp] });

  await buyer.sync();

  const [copy] = await buyer.stored.logbooks();
  expect(copy?.vehicle.id).not.toBe(VEHICLE_ID);
  expect(copy?.history.entries).toMatchObject([{ fillUp: { notes: 'original', pending: false } }]);
});

it('sends everything again to a server that has gone back in time', async () => {
  Object.assign(server.state.vehicles.get(VEHICLE_ID) ?? {}, { revision: 0, rows: new Map() });

  await phone.sync();

  expect(server.state.vehicles.get(VEHICLE_ID)?.rows.size).toBe(2);
});

it('undoes the restore of another account’s backup', async () => {
  const other = await aDevice(server, { email: 'other@example.com' });
  await other.restore(await phone.backUp());

  await other.database.write(undoRestore);

  expect(await other.stored.vehicles()).toEqual([]);
});
