import { z } from 'zod';
import { LIMITS } from './limits';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['L', 'gal', 'ukGal'] as const;
export const FUEL_TYPES = ['gasoline', 'diesel', 'hybrid', 'lpg', 'other'] as const;
export const GRADES = ['regular', 'mid', 'premium', 'diesel', 'other'] as const;
export const RECORD_TYPES = ['service', 'maintenance', 'registration', 'insurance', 'expense'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type FuelType = (typeof FUEL_TYPES)[number];
export type Grade = (typeof GRADES)[number];
export type RecordType = (typeof RECORD_TYPES)[number];

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

// The limits are in the units that people type. Rows hold km and liters, so they leave room for miles and gallons.
const kilometers = z
  .number()
  .min(0)
  .max(LIMITS.odometer * 2);
const liters = z
  .number()
  .positive()
  .max(LIMITS.maxQuantity * 5);

const minorUnits = z.int().min(0).max(LIMITS.money);
const shortText = z.string().max(LIMITS.shortText);
const longText = z.string().max(LIMITS.notes);
const day = z.iso.date();

/** The vehicle's currency when a log was saved. It says what a minor unit is, even if the vehicle's has changed since. */
const loggedCurrency = currencySchema;

export const vehicleSchema = z.object({
  name: z.string().min(1).max(LIMITS.vehicleName),
  make: shortText.nullable(),
  model: shortText.nullable(),
  year: z.int().min(LIMITS.firstYear).max(LIMITS.lastYear).nullable(),
  fuelType: z.enum(FUEL_TYPES),
  tankLiters: liters.nullable(),
  startOdometerKm: kilometers.nullable(),
  status: z.enum(['active', 'archived']),
  distanceUnit: z.enum(DISTANCE_UNITS),
  currency: currencySchema,
  plate: shortText.nullable(),
  vin: shortText.nullable(),
  boughtOn: day.nullable(),
  boughtPrice: minorUnits.nullable(),
  soldOn: day.nullable(),
  soldPrice: minorUnits.nullable(),
  createdAt: z.int().min(0),
});

export const fillUpSchema = z.object({
  /** The clock at the pump with its UTC offset, so that the date never moves with the reader's time zone. */
  at: z.iso.datetime({ offset: true, precision: 0 }),
  odometerKm: kilometers.nullable(),
  liters,
  /** The unit that the quantity was typed in, and that `pricePerUnit` is for. */
  quantityUnit: z.enum(VOLUME_UNITS),
  currency: loggedCurrency,
  totalCost: minorUnits,
  /** In major units, since pumps price fuel in fractions of a cent. */
  pricePerUnit: z.number().min(0),
  grade: z.enum(GRADES),
  stationName: shortText.nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  tags: z.array(z.string().min(1).max(LIMITS.tag)).max(LIMITS.tags),
  notes: longText.nullable(),
  filledTank: z.boolean(),
  missedPrevious: z.boolean(),
  source: z.enum(['manual', 'scan', 'import']),
});

export const recordSchema = z.object({
  type: z.enum(RECORD_TYPES),
  at: day,
  odometerKm: kilometers.nullable(),
  currency: loggedCurrency,
  cost: minorUnits,
  vendor: shortText.nullable(),
  notes: longText.nullable(),
  category: shortText.nullable(),
  parts: longText.nullable(),
  expiresOn: day.nullable(),
  nextDueOdometerKm: kilometers.nullable(),
  nextDueDate: day.nullable(),
});

export type VehicleData = z.infer<typeof vehicleSchema>;
export type FillUpData = z.infer<typeof fillUpSchema>;
export type RecordData = z.infer<typeof recordSchema>;

export const DATA_SCHEMAS = { vehicle: vehicleSchema, fillUp: fillUpSchema, record: recordSchema };

export type RowKind = keyof typeof DATA_SCHEMAS;

export const idSchema = z.string().regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

/** Far beyond any wrong clock, yet leaving room for every later edit to be stamped higher. */
const LAST_STAMP = 2 ** 50;

const stampSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  updatedAt: z.int().min(0).max(LAST_STAMP),
  deleted: z.boolean(),
  /** The account that added the row, as the server recorded it. */
  createdBy: idSchema.nullable().default(null),
});

export function rowSchemaWith<Extra extends z.ZodRawShape>(extra: Extra) {
  const stamp = { ...stampSchema.shape, ...extra };
  return z.discriminatedUnion('kind', [
    z.object({ ...stamp, kind: z.literal('vehicle'), data: vehicleSchema.nullable() }),
    z.object({ ...stamp, kind: z.literal('fillUp'), data: fillUpSchema.nullable() }),
    z.object({ ...stamp, kind: z.literal('record'), data: recordSchema.nullable() }),
  ]);
}

/** A vehicle or a log with its stamp, as it is backed up and synced. A tombstone holds no data. */
export const rowSchema = rowSchemaWith({}).refine(
  (row) => row.deleted === (row.data === null) && (row.kind === 'vehicle') === (row.id === row.vehicleId),
);

export type StampedRow = z.infer<typeof rowSchema>;
