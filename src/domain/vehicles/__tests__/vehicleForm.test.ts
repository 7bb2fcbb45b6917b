import { aVehicle } from '@test/builders';
import { vehicleFormSchema, type VehicleFormValues, vehicleFormValues } from '../vehicleForm';

function read(typed: Partial<VehicleFormValues>) {
  const values = { ...vehicleFormValues(aVehicle(), 'L'), ...typed };
  return vehicleFormSchema(aVehicle(), values, 'L').safeParse(values);
}

it('reads the starting odometer in the unit chosen beside it', () => {
  expect(read({ distanceUnit: 'mi', startOdometer: '1,000' }).data?.startOdometerKm).toBeCloseTo(1609.344);
});

it('reads a price with thousands and cents', () => {
  expect(read({ boughtPrice: '18.900,50' }).data?.boughtPrice).toBe(1_890_050);
});

it.each<[Partial<VehicleFormValues>, string]>([
  [{ name: '   ' }, 'nameMissing'],
  [{ name: 'x'.repeat(41) }, 'nameTooLong'],
  [{ year: '19' }, 'notAYear'],
  [{ tank: '0' }, 'quantityOutOfRange'],
  [{ boughtOn: '2024-05-02', soldOn: '2024-05-01' }, 'soldBeforeBought'],
])('refuses %j', (typed, message) => {
  expect(read(typed).error?.issues).toMatchObject([{ message }]);
});
