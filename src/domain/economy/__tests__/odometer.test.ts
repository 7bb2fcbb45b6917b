import { type Logbook, logbookOf } from '@/domain/log/logbook';
import { aRecord, aVehicle, full, weekly } from '@test/builders';
import { drivenKm, lastOdometerKm, trustedReadings } from '../odometer';

function distanceOf(logbook: Logbook): number {
  return drivenKm(trustedReadings(logbook));
}

it('counts the drive from the starting odometer to the first fill-up', () => {
  expect(distanceOf(logbookOf(aVehicle({ startOdometerKm: 50_000 }), weekly(full(50_400)), []))).toBe(400);
});

it('counts no distance from a starting odometer far below the first fill-up', () => {
  expect(distanceOf(logbookOf(aVehicle({ startOdometerKm: 0 }), weekly(full(48_000), full(48_500)), []))).toBe(500);
});

it.each([
  ['later and higher', { at: '2024-02-01', odometerKm: 1800 }, 1800],
  ['later but zero', { at: '2024-02-01', odometerKm: 0 }, 1500],
  ['higher but earlier', { at: '2023-12-01', odometerKm: 2000 }, 1500],
])('takes a record that is %s as %j to give a last odometer of %d', (_, record, lastKm) => {
  expect(lastOdometerKm(logbookOf(aVehicle(), weekly(full(1000), full(1500)), [aRecord(record)]))).toBe(lastKm);
});
