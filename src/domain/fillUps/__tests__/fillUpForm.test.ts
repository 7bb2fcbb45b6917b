import type { FillUp, Vehicle } from '@/domain/log/entities';
import { aFillUp, aVehicle } from '@test/builders';
import { blankFillUpValues, fillUpFormSchema, type FillUpFormValues, fillUpFormValues } from '../fillUpForm';

const IN_MILES = aVehicle({ distanceUnit: 'mi' });

function read(typed: Partial<FillUpFormValues>, vehicle = aVehicle()) {
  const values = { ...blankFillUpValues('regular', 'L'), quantity: '40', totalCost: '60', ...typed };
  return fillUpFormSchema(vehicle, undefined).safeParse(values);
}

function reopenAndSave(fillUp: FillUp, vehicle: Vehicle): FillUp {
  return { ...fillUp, ...fillUpFormSchema(vehicle, fillUp).parse(fillUpFormValues(fillUp, vehicle)) };
}

it.each(['48,210', '48.210', '48 210', '48210'])('reads the odometer %s as 48210', (odometer) => {
  expect(read({ odometer }).data?.odometerKm).toBe(48_210);
});

it('takes an empty odometer as unknown', () => {
  expect(read({ odometer: '' }).data?.odometerKm).toBeNull();
});

it('accepts a cost of 0', () => {
  expect(read({ totalCost: '0' }).data).toMatchObject({ totalCost: 0, pricePerUnit: 0 });
});

it.each<[Partial<FillUpFormValues>, string]>([
  [{ quantity: '' }, 'quantityMissing'],
  [{ quantity: '0.05' }, 'quantityOutOfRange'],
  [{ quantity: '500.1' }, 'quantityOutOfRange'],
  [{ quantity: '4o' }, 'notANumber'],
  [{ totalCost: '' }, 'totalMissing'],
  [{ totalCost: '-5' }, 'notAnAmount'],
  [{ odometer: '48210.55' }, 'notAnOdometer'],
  [{ odometer: '123456789' }, 'tooLarge'],
  [{ clockTime: '0026-01-05T12:00' }, 'notAYear'],
  [{ notes: 'x'.repeat(2001) }, 'notesTooLong'],
  [{ tags: [...'abcdefghijklmnopqrstu'].join() }, 'tagsTooMany'],
])('refuses bad input at its field (%#)', (typed, message) => {
  expect(read(typed).error?.issues).toMatchObject([{ path: Object.keys(typed), message }]);
});

it('changes nothing over ten saves in miles and gallons', () => {
  const typed = { odometer: '12345.6', quantity: '11.308', quantityUnit: 'gal', pricePerUnit: '3.499' } as const;
  const first = aFillUp(read({ ...typed, totalCost: '' }, IN_MILES).data);

  let saved = first;
  for (let count = 0; count < 10; count++) saved = reopenAndSave(saved, IN_MILES);

  expect(saved).toEqual(first);
  expect(fillUpFormValues(saved, IN_MILES)).toMatchObject({ ...typed, totalCost: '39.57' });
});

it('keeps a reading taken in km when it is saved again in miles', () => {
  expect(reopenAndSave(aFillUp({ odometerKm: 1000 }), IN_MILES).odometerKm).toBe(1000);
});

it('keeps the offset of a time that was not changed', () => {
  const at = '2024-01-31T21:30:15-06:00';

  expect(reopenAndSave(aFillUp({ at }), aVehicle()).at).toBe(at);
});
