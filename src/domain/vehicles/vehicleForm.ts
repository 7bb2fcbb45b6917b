import { z } from 'zod';
import {
  isQuantityInRange,
  measureText,
  moneyField,
  moneyText,
  numberField,
  odometerField,
  optionalDayField,
  problem,
  shortTextField,
  typedToMetric,
} from '@/domain/forms/fields';
import type { Settings } from '@/domain/settings/settings';
import { unitDecimals } from '@/domain/units/units';
import { LIMITS } from '@contract/limits';
import { type VehicleData, vehicleSchema, type VolumeUnit } from '@contract/rows';

export function blankVehicle({ distanceUnit, currency }: Pick<Settings, 'distanceUnit' | 'currency'>): VehicleData {
  return {
    name: '',
    make: null,
    model: null,
    year: null,
    fuelType: 'gasoline',
    tankLiters: null,
    startOdometerKm: null,
    status: 'active',
    distanceUnit,
    currency,
    plate: null,
    vin: null,
    boughtOn: null,
    boughtPrice: null,
    soldOn: null,
    soldPrice: null,
    createdAt: Date.now(),
  };
}

export function vehicleFormValues(vehicle: VehicleData, volumeUnit: VolumeUnit) {
  return {
    name: vehicle.name,
    make: vehicle.make ?? '',
    model: vehicle.model ?? '',
    year: String(vehicle.year ?? ''),
    fuelType: vehicle.fuelType,
    tank: measureText(vehicle.tankLiters, volumeUnit),
    startOdometer: measureText(vehicle.startOdometerKm, vehicle.distanceUnit),
    distanceUnit: vehicle.distanceUnit,
    currency: vehicle.currency,
    plate: vehicle.plate ?? '',
    vin: vehicle.vin ?? '',
    boughtOn: vehicle.boughtOn ?? '',
    boughtPrice: moneyText(vehicle.boughtPrice, vehicle.currency),
    soldOn: vehicle.soldOn ?? '',
    soldPrice: moneyText(vehicle.soldPrice, vehicle.currency),
  };
}

export type VehicleFormValues = ReturnType<typeof vehicleFormValues>;

/** Reads the form into the vehicle to save. Its odometer and prices are in the unit and currency chosen in it. */
export function vehicleFormSchema(original: VehicleData, values: VehicleFormValues, volumeUnit: VolumeUnit) {
  const { shape } = vehicleSchema;
  return z
    .object({
      name: z.string().trim().min(1, problem('nameMissing')).max(LIMITS.vehicleName, problem('nameTooLong')),
      make: shortTextField,
      model: shortTextField,
      year: numberField(0, 'notAYear').refine((year) => shape.year.safeParse(year).success, problem('notAYear')),
      fuelType: shape.fuelType,
      tank: numberField(unitDecimals(volumeUnit))
        .refine((tank) => tank === null || isQuantityInRange(tank), problem('quantityOutOfRange'))
        .transform((tank) => (tank === null ? null : typedToMetric(tank, volumeUnit, original.tankLiters))),
      startOdometer: odometerField(values.distanceUnit, original.startOdometerKm),
      distanceUnit: shape.distanceUnit,
      currency: shape.currency,
      plate: shortTextField,
      vin: shortTextField,
      boughtOn: optionalDayField,
      boughtPrice: moneyField(values.currency),
      soldOn: optionalDayField,
      soldPrice: moneyField(values.currency),
    })
    .refine(({ boughtOn, soldOn }) => !boughtOn || !soldOn || boughtOn <= soldOn, {
      path: ['soldOn'],
      ...problem('soldBeforeBought'),
    })
    .transform(({ tank, startOdometer, ...fields }): VehicleData => {
      return { ...original, ...fields, tankLiters: tank, startOdometerKm: startOdometer };
    });
}
