import { readArchive } from '@/domain/backup/archive';
import { createBackup, restoreBackup } from '@/services/backup/backup';
import { deleteLog } from '@/services/log/editLogs';
import { addVehicle, changeVehicle, deleteVehicle } from '@/services/log/editVehicles';
import { aFillUp, aVehicle, METRIC } from '../builders';
import type { Device } from '../device';
import type { SimulatedDevice, World } from './world';

type Action = (device: SimulatedDevice, world: World) => Promise<unknown>;

async function someFillUp({ stored }: Device, { pick }: World) {
  return pick((await stored.logbooks()).flatMap(({ history }) => history.entries))?.fillUp;
}

const addCar: Action = ({ database }, { newId }) => database.write((sql) => addVehicle(sql, newId(), aVehicle()));

const renameCar: Action = async ({ database, stored }, { pick, newId }) => {
  const vehicle = pick(await stored.vehicles());
  if (vehicle) await database.write((sql) => changeVehicle(sql, vehicle.id, { ...vehicle, name: newId() }));
};

const deleteCar: Action = async ({ database, stored }, { pick }) => {
  const vehicle = pick(await stored.vehicles());
  if (vehicle) await database.write((sql) => deleteVehicle(sql, vehicle.id));
};

const addFillUp: Action = async (device, { pick, newId }) => {
  const vehicle = pick(await device.stored.vehicles());
  if (vehicle) await device.save(aFillUp({ id: newId(), vehicleId: vehicle.id }));
};

const editFillUp: Action = async (device, world) => {
  const fillUp = await someFillUp(device, world);
  if (fillUp) await device.save({ ...fillUp, notes: world.newId() });
};

const deleteFillUp: Action = async (device, world) => {
  const fillUp = await someFillUp(device, world);
  if (fillUp) await device.database.write((sql) => deleteLog(sql, 'fillUp', fillUp));
};

const backUp: Action = async (device) => {
  device.backup = readArchive(await device.database.read((sql) => createBackup(sql, METRIC)));
};

const restore: Action = async ({ database, backup }) =>
  backup && database.write((sql) => restoreBackup(sql, backup, METRIC));

/** What a driver does between syncs. The commoner things are listed more often. */
export const DRIVER_ACTIONS = [
  addCar,
  renameCar,
  deleteCar,
  addFillUp,
  addFillUp,
  addFillUp,
  addFillUp,
  editFillUp,
  editFillUp,
  editFillUp,
  deleteFillUp,
  backUp,
  restore,
];

export const OPENING_ACTIONS = [addCar, addCar, addFillUp];
