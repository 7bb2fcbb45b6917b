import { logbookOf } from '@/domain/log/logbook';
import { aRecord, aVehicle, full, weekly } from '@test/builders';
import { ownershipOf } from '../ownership';

const sold = aVehicle({ boughtOn: '2021-03-10', boughtPrice: 1_000_000, soldOn: '2024-06-09', soldPrice: 700_000 });
const logbook = logbookOf(sold, weekly(full(1000), full(1500)), [aRecord({ cost: 8000 })]);

it('adds running costs to the purchase and takes off the sale', () => {
  expect(ownershipOf(logbook, '2030-01-01').totalCost).toBe(320_000);
});

it('counts time owned up to the sale', () => {
  expect(ownershipOf(logbook, '2030-01-01').monthsOwned).toBe(38);
});
