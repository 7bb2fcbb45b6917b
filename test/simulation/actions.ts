import { acceptShare, removeParticipant, sendInvite } from '@/api/shares';
import { pullRows } from '@/api/sync';
import { deleteLog } from '@/services/log/editLogs';
import { addVehicle, changeVehicle, deleteVehicle } from '@/services/log/editVehicles';
import { INVITED_ROLES } from '@contract/roles';
import { aFillUp, aVehicle } from '../builders';
import { type Device, MEMBER_EMAIL, OWNER_EMAIL } from '../device';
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
  device.backup = await device.backUp();
};

const restore: Action = async (device) => device.backup && device.restore(device.backup);

const inviteTheOther: Action = async ({ http, stored, account }, { pick }) => {
  const vehicle = pick(await stored.vehicles());
  const email = account.email === OWNER_EMAIL ? MEMBER_EMAIL : OWNER_EMAIL;
  if (vehicle)
    await sendInvite(http, {
      vehicleId: vehicle.id,
      email,
      role: pick(['editor', ...INVITED_ROLES] as const) ?? 'editor',
    });
};

const acceptInvitations: Action = async ({ http }) => {
  for (const { vehicleId } of (await pullRows(http, [])).invitations) await acceptShare(http, vehicleId);
};

const removeTheOther: Action = async ({ http, stored }, { pick }) => {
  const vehicle = pick(await stored.vehicles());
  const member = vehicle?.participants[1];
  if (member) await removeParticipant(http, vehicle.id, member.id);
};

const sync: Action = (device) => device.sync();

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

export const SHARING_ACTIONS = [inviteTheOther, inviteTheOther, acceptInvitations, acceptInvitations, removeTheOther];

/** What each device does first, so that every history has shared vehicles in it. */
export const OPENING_ACTIONS = [addCar, addFillUp, sync, inviteTheOther, acceptInvitations, sync];
