import type { Vehicle } from '@/domain/log/entities';
import { commonest } from '@/domain/log/groups';
import type { Settings } from '@/domain/settings/settings';
import { fold } from '@/domain/text/search';
import { toMetric } from '@/domain/units/units';
import { blankVehicle } from '@/domain/vehicles/vehicleForm';
import { LIMITS } from '@contract/limits';
import { type VehicleData, vehicleSchema } from '@contract/rows';
import type { CellReader } from './cells';
import { readKm, readMoney, statedCurrency, statedDistanceUnit, statedVolumeUnit } from './readLogs';
import type { Source } from './sources';

/** The id of the vehicle that a source's rows go to, or a vehicle made for them. */
export const NEW_VEHICLE = 'new';

const LINES_FOR_UNITS = 200;

/** An import takes everything whatever the tier, but never writes where the driver's role forbids it. */
export function importableInto(garage: Vehicle[]): Vehicle[] {
  return garage.filter(({ role }) => role === 'owner' || role === 'editor');
}

export function suggestTarget({ key }: Source, garage: Vehicle[]): string {
  const candidates = importableInto(garage);
  const [match, ...others] = candidates.filter(({ id, name, status }) =>
    key ? key === id || key === fold(name) : status === 'active',
  );
  return match && others.length === 0 ? match.id : NEW_VEHICLE;
}

/** A new vehicle is kept in the units and currency of its rows. */
export function newVehicleFor(source: Source, settings: Settings, unnamed: string): VehicleData {
  const stated = source.lines.slice(0, LINES_FOR_UNITS).map(({ row, line }) => {
    row.moveTo(line);
    return { unit: statedDistanceUnit(row), currency: statedCurrency(row, settings.currency) ?? settings.currency };
  });
  const blank = blankVehicle({
    distanceUnit: commonest(stated.map(({ unit }) => unit)) ?? settings.distanceUnit,
    currency: commonest(stated.map(({ currency }) => currency)) ?? settings.currency,
  });
  return { ...blank, name: source.name.slice(0, LIMITS.vehicleName) || unnamed };
}

export type VehicleDetails = { [Field in keyof VehicleData]?: VehicleData[Field] | null };

export function readVehicleDetails(row: CellReader, { currency, distanceUnit }: VehicleData): VehicleDetails {
  const { text } = row;
  const { shape } = vehicleSchema;
  const volumeUnit = statedVolumeUnit(row);
  const tank = row.number('tankCapacity');
  return {
    make: text('make') || null,
    model: text('model') || null,
    year: shape.year.safeParse(Number(text('year'))).data,
    fuelType: shape.fuelType.safeParse(fold(text('fuelType'))).data,
    tankLiters: tank && volumeUnit !== 'notLiquid' ? toMetric(tank, volumeUnit) : null,
    startOdometerKm: readKm(row, 'odometer', distanceUnit),
    status: shape.status.safeParse(fold(text('status'))).data,
    plate: text('plate') || null,
    vin: text('vin') || null,
    boughtOn: row.day('boughtOn'),
    boughtPrice: readMoney(row, 'boughtPrice', currency),
    soldOn: row.day('soldOn'),
    soldPrice: readMoney(row, 'soldPrice', currency),
    createdAt: shape.createdAt.safeParse(Date.parse(text('createdAt'))).data,
  };
}

export function isSameVehicle(a: VehicleData, b: VehicleData): boolean {
  return vehicleSchema.keyof().options.every((field) => a[field] === b[field]);
}

/** Details fill the gaps in a vehicle. One that is only a name, as an earlier file of logs leaves it, takes them all. */
export function withDetails(vehicle: VehicleData, details: VehicleDetails): VehicleData {
  const isOnlyAName = isSameVehicle(vehicle, {
    ...blankVehicle(vehicle),
    name: vehicle.name,
    createdAt: vehicle.createdAt,
  });
  const open = vehicleSchema.keyof().options.filter((field) => isOnlyAName || vehicle[field] === null);
  return { ...vehicle, ...Object.fromEntries(open.map((field) => [field, details[field] ?? vehicle[field]])) };
}
