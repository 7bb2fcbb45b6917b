import fc from 'fast-check';
import { isUndecoded } from '@/domain/csv/lines';
import { joinTags, splitTags } from '@/domain/fillUps/tags';
import type { Vehicle } from '@/domain/log/entities';
import { addToDay } from '@/domain/time/calendar';
import { toMetric } from '@/domain/units/units';
import { DISTANCE_UNITS, type DistanceUnit, FUEL_TYPES, GRADES, RECORD_TYPES, VOLUME_UNITS } from '@contract/rows';
import { aFillUp, aRecord, aVehicle } from './builders';
import type { LogContents } from './storedLog';

const AWKWARD = ['Café, "A1"\nnext', '=1+1', "'=1", '-', 'NA', '@home', 'a;b\tc|d', '"" 2', '## Log', '0'];

const id = fc.noBias(fc.uuid({ version: 4 }));
const text = fc
  .oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'grapheme', maxLength: 8 }))
  .map((typed) => typed.trim())
  .filter((typed) => typed !== '' && !isUndecoded(typed));
const day = fc.nat(9000).map((days) => addToDay('2000-01-01', days, 'day'));
const money = fc.nat(5_000_000);
const reading = (unit: DistanceUnit) => fc.option(fc.nat(9_999_999).map((tenths) => toMetric(tenths / 10, unit)));

const vehicle = fc.constantFrom(...DISTANCE_UNITS).chain((distanceUnit) =>
  fc
    .record({
      id,
      name: text,
      make: fc.option(text),
      model: fc.option(text),
      year: fc.option(fc.integer({ min: 1950, max: 2030 })),
      fuelType: fc.constantFrom(...FUEL_TYPES),
      tankLiters: fc.option(fc.integer({ min: 5, max: 120 })),
      startOdometerKm: reading(distanceUnit),
      status: fc.constantFrom('active', 'archived'),
      currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
      plate: fc.option(text),
      vin: fc.option(text),
      boughtOn: fc.option(day),
      boughtPrice: fc.option(money),
      soldOn: fc.option(day),
      soldPrice: fc.option(money),
      createdAt: fc.nat(),
    })
    .map((fields) => aVehicle({ ...fields, distanceUnit })),
);

function fillUpOf({ id: vehicleId, distanceUnit, currency }: Vehicle) {
  return fc
    .record({
      id,
      day,
      time: fc.constantFrom('T00:00:00+14:00', 'T21:30:15-06:00', 'T09:05:00+05:30'),
      odometerKm: reading(distanceUnit),
      thousandths: fc.integer({ min: 100, max: 500_000 }),
      quantityUnit: fc.constantFrom(...VOLUME_UNITS),
      totalCost: money,
      pricePerUnit: fc.nat(9999).map((mills) => mills / 1000),
      grade: fc.constantFrom(...GRADES),
      stationName: fc.option(text),
      place: fc.constantFrom({}, { lat: -36.85, lng: 174.763_332 }),
      tags: fc.array(text, { maxLength: 3 }).map(joinTags).map(splitTags),
      notes: fc.option(text),
      filledTank: fc.boolean(),
      missedPrevious: fc.boolean(),
      source: fc.constantFrom('manual', 'scan', 'import'),
    })
    .map(({ day: date, time, thousandths, place, ...fields }) =>
      aFillUp({
        ...fields,
        ...place,
        vehicleId,
        currency,
        at: date + time,
        liters: toMetric(thousandths / 1000, fields.quantityUnit),
      }),
    );
}

function recordOf({ id: vehicleId, distanceUnit, currency }: Vehicle) {
  return fc
    .record({
      id,
      type: fc.constantFrom(...RECORD_TYPES),
      at: day,
      odometerKm: reading(distanceUnit),
      cost: money,
      vendor: fc.option(text),
      notes: fc.option(text),
      category: fc.option(text),
      parts: fc.option(text),
      expiresOn: fc.option(day),
      nextDueOdometerKm: reading(distanceUnit),
      nextDueDate: fc.option(day),
    })
    .map((fields) => aRecord({ ...fields, vehicleId, currency }));
}

const logbook = vehicle.chain((owned) =>
  fc.record({ owned: fc.constant(owned), fillUps: fc.array(fillUpOf(owned)), records: fc.array(recordOf(owned)) }),
);

/** Any log that the editors could have made, with awkward text in every field. */
export const arbitraryLog = fc.array(logbook, { minLength: 1, maxLength: 3 }).map((logbooks): LogContents => ({
  vehicles: logbooks.map(({ owned }) => owned),
  fillUps: logbooks.flatMap(({ fillUps }) => fillUps),
  records: logbooks.flatMap(({ records }) => records),
}));
