import type { DateOrder } from '@/domain/time/writtenDate';
import type { RecordType } from '@contract/rows';
import type { CsvField } from './fields';
import { OWN_HEADERS, withoutFormulaGuard } from './ownFormat';

export interface SectionLayout {
  title: RegExp;
  /** `facts` are about the vehicles or the file itself. */
  holds: 'logs' | 'facts';
  recordType?: RecordType;
  /** The first columns by position, for an app that translates its headers. Its notes come last. */
  positions?: CsvField[];
  stationByWidth?: Record<number, number>;
}

/** What sets one app's export apart from any sheet. Whatever is not said here is read by the common vocabulary. */
export interface Layout {
  app: string | null;
  /** Found in the first lines of the app's files, in lower case. */
  signature: RegExp;
  /** What a line that starts a section looks like. Sections that are not listed are ignored. */
  sectionTitle?: RegExp;
  sections?: SectionLayout[];
  headers?: Record<string, CsvField | null>;
  /** The app's codes, in words that any sheet might use. */
  codes?: Partial<Record<CsvField, Record<string, string>>>;
  dateOrder?: DateOrder;
  tagSeparator?: string;
  escapedQuote?: string;
  unescapeCell?: (cell: string) => string;
  /** Numbers are never grouped, and a zero is a zero. */
  isLiteral?: boolean;
}

const DRIVVO_COSTS: CsvField[] = ['odometer', 'date', 'total', 'category', 'station'];

const APP_LAYOUTS: Layout[] = [
  {
    app: 'Brimlog',
    signature: /brimlog vehicle id/,
    headers: OWN_HEADERS,
    unescapeCell: withoutFormulaGuard,
    isLiteral: true,
  },
  {
    app: 'Fuelio',
    signature: /importcsvdateformat|distunit|price \(optional\)|costtypeid/,
    sectionTitle: /^##/,
    sections: [
      { title: /^vehicle$/, holds: 'facts' },
      { title: /^log$/, holds: 'logs' },
      { title: /^costs$/, holds: 'logs', recordType: 'expense' },
    ],
    headers: {
      'price optional': 'total',
      volumeprice: 'price',
      'city optional': 'station',
      city: 'station',
      fueltype: null,
      costtitle: 'category',
      costtypeid: 'type',
      remindodo: 'nextDueOdometer',
      reminddate: 'nextDueDate',
      repeatodo: null,
      istemplate: 'isTemplate',
      isincome: 'isIncome',
      distunit: 'distanceUnit',
      fuelunit: 'volumeUnit',
      importcsvdateformat: 'dateFormat',
      tank1capacity: 'tankCapacity',
    },
    codes: {
      distanceUnit: { 0: 'km', 1: 'mi' },
      volumeUnit: { 0: 'L', 1: 'US gal', 2: 'UK gal', 3: 'kWh', 4: 'kg' },
      type: { 1: 'service', 2: 'maintenance', 4: 'registration', 31: 'insurance' },
      nextDueDate: { '2011-01-01': '' },
      tank: { 2: 'second' },
    },
  },
  {
    app: 'Fuelly',
    signature: /fuelup_date/,
    headers: { price: 'price', 'date added': null, miles: 'trip', km: 'trip' },
  },
  {
    app: 'Fuelly',
    signature: /sub_service_types/,
    headers: { price: 'total', 'date added': null, 'service type': 'type', 'sub service types': 'category' },
  },
  {
    app: 'Drivvo',
    signature: /^"?##?(refuell?ing|expense|service|vehicle|(re)?abastecimi?ento)\b/m,
    sectionTitle: /^#/,
    sections: [
      { title: /^(vehicle|ve[h]?iculo)$/, holds: 'facts' },
      {
        title: /^(refuell?ing|(re)?abastecimi?ento)$/,
        holds: 'logs',
        positions: ['odometer', 'date', 'grade', 'price', 'total', 'quantity', 'full'],
        stationByWidth: { 21: 18, 24: 19, 29: 23 },
      },
      { title: /^(expense|despesa|gasto)s?$/, holds: 'logs', recordType: 'expense', positions: DRIVVO_COSTS },
      { title: /^(service|servici?o)s?$/, holds: 'logs', recordType: 'service', positions: DRIVVO_COSTS },
    ],
    headers: { 'second fuel': 'secondFuel', 'fuel capacity gal': null },
    unescapeCell: (cell) =>
      cell.replace(/%u([\dA-F]{4})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16))),
  },
  {
    app: 'Spritmonitor',
    signature: /spritmenge|date;odometer;trip;quantity;total price/,
    headers: { tankart: 'full', type: 'full', kraftstoff: null, fuel: null },
    codes: { full: { 0: 'missed', 1: 'full', 2: 'partial', 3: 'missed' } },
    dateOrder: 'dmy',
    escapedQuote: '\\"',
  },
  { app: 'Gas Cubby', signature: /^(?=.*filled up)(?=.*gas brand)(?=.*services)/m, headers: { location: 'vendor' } },
  {
    app: 'Road Trip',
    signature: /road trip csv/,
    sectionTitle: /^(\w+ records|vehicle|automobile|road trips|tire log|valuations)$/i,
    sections: [
      { title: /^(vehicle|automobile)$/, holds: 'facts' },
      { title: /^fuel records$/, holds: 'logs' },
      { title: /^maintenance records$/, holds: 'logs', recordType: 'service' },
    ],
    headers: {
      reset: 'missed',
      categories: 'tags',
      units: null,
      fuelunits: null,
      'tank units': 'volumeUnit',
      'currency rate': null,
    },
    codes: { tank: { 1: 'second' } },
  },
  {
    app: 'aCar',
    signature: /acar version|previously missed fill-ups/,
    sectionTitle: /^(metadata|vehicles|[\w-]+ records)$/i,
    sections: [
      { title: /^(metadata|vehicles)$/, holds: 'facts' },
      { title: /^fill up records$/, holds: 'logs' },
      { title: /^(event|service) records$/, holds: 'logs', recordType: 'service' },
      { title: /^expense records$/, holds: 'logs', recordType: 'expense' },
    ],
    headers: {
      'fuel category': null,
      'place latitude': null,
      'place longitude': null,
      'sub types': 'category',
      expenses: 'category',
    },
  },
  { app: 'Spritmonitor', signature: /;kostenart;|;cost type;total price/, dateOrder: 'dmy', escapedQuote: '\\"' },
  { app: 'LubeLogger', signature: /isfilltofull/, tagSeparator: ' ' },
  { app: 'Tracktor', signature: /missed ?last/, headers: { rate: 'price', mileage: null } },
];

const ANY_SHEET: Layout = { app: null, signature: /^/ };

export function layoutOf(text: string): Layout {
  const start = text.slice(0, 4000).toLowerCase();
  return APP_LAYOUTS.find(({ signature }) => signature.test(start)) ?? ANY_SHEET;
}
