import { fold } from '@/domain/text/search';

/** What a column of logs can hold, in the order in which the driver is offered them. */
export const LOG_FIELDS = [
  'date',
  'time',
  'vehicle',
  'odometer',
  'trip',
  'quantity',
  'total',
  'price',
  'priceInCents',
  'full',
  'partial',
  'missed',
  'grade',
  'station',
  'tags',
  'notes',
  'type',
  'category',
  'vendor',
  'parts',
  'expiresOn',
  'nextDueOdometer',
  'nextDueDate',
  'lat',
  'lng',
  'distanceUnit',
  'volumeUnit',
  'currency',
] as const;

/** Columns that only an app's own export has. */
type AppField =
  | 'id'
  | 'vehicleId'
  | 'offset'
  | 'source'
  | 'tank'
  | 'secondFuel'
  | 'isTemplate'
  | 'isIncome'
  | 'dateFormat'
  | 'make'
  | 'model'
  | 'year'
  | 'fuelType'
  | 'tankCapacity'
  | 'status'
  | 'plate'
  | 'vin'
  | 'boughtOn'
  | 'boughtPrice'
  | 'soldOn'
  | 'soldPrice'
  | 'createdAt';

export type CsvField = (typeof LOG_FIELDS)[number] | AppField;

/** Each column's field, or null for one that is left out. */
export type Columns = (CsvField | null)[];

/** A header as lower-case words: "FuelConsumed (L)" and " fuelconsumed_l" both give "fuelconsumed l". */
export function headerKey(header: string): string {
  return fold(header)
    .replace(/[^\p{L}\p{N}/$£€]+/gu, ' ')
    .replace(/ ?\/ ?/g, '/')
    .trim();
}
