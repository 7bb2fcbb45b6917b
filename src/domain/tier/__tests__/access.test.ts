import type { Vehicle } from '@/domain/log/entities';
import { anotherVehicle, aVehicle } from '@test/builders';
import { hasRoomForVehicle, type Standing, vehicleAccess } from '../access';

const civic = aVehicle();
const van = anotherVehicle();

function onFreeTier(...garage: Vehicle[]): Standing {
  return { garage, isPaid: false, editableVehicleId: null };
}

it('keeps the oldest active vehicle editable on the free tier', () => {
  const locks = [civic, van].map((vehicle) => vehicleAccess(vehicle, onFreeTier(civic, van)).lock);

  expect(locks).toEqual([null, 'overLimit']);
});

it('falls back to the oldest once the chosen vehicle is archived', () => {
  const standing = { ...onFreeTier(civic, { ...van, status: 'archived' }), editableVehicleId: van.id };

  expect(vehicleAccess(civic, standing).canEditLogs).toBe(true);
});

it('counts neither archived nor shared-in vehicles toward the limit', () => {
  expect(hasRoomForVehicle(onFreeTier({ ...civic, status: 'archived' }, { ...van, role: 'editor' }))).toBe(true);
});

it.each([
  ['editor', true],
  ['viewer', false],
  ['removed', false],
] as const)('gives a free %s no say over the vehicle itself', (role, canEditLogs) => {
  const shared = { ...van, role };

  expect(vehicleAccess(shared, onFreeTier(civic, shared))).toMatchObject({
    canEditLogs,
    canEditVehicle: false,
    isOwner: false,
  });
});
