import type { Phrases } from '@/domain/text/phrases';
import type { DistanceUnit, RecordType, VolumeUnit } from '@contract/rows';
import type { CsvField } from './fields';

// What headers and cells say, in English and the languages of the apps that people come from. Patterns are tried in
// order against lower-case text without accents.

/** Headers that mean different things in different sheets. The values under them decide. */
export type VagueField = 'someDistance' | 'someMoney' | 'someAmount' | 'someFuel';

export const LOG_HEADERS: Phrases<CsvField | VagueField | null> = [
  // Figures worked out from other columns are never imported.
  [
    null,
    /mpg|kmpl|econom|efficien|consum(?!ed)|verbrauch|(\/|\bper ?)(100|km|kilom|mi\b|mile|day|month)|^(mi|miles|km)(\/| ?per )/,
  ],
  [null, /\b(avg|average|cumulative|running|percentage|payment|days|ytd|to date)\b/],
  ['distanceUnit', /^(distance|odometer) ?units?$/],
  ['volumeUnit', /^((volume|fill|fuel|quantity) ?)?units?$/],
  ['currency', /currency|wahrung|^(devise|moneda|valuta)$/],
  ['nextDueOdometer', /(next|due).*(odo|mileage|miles|km)/],
  ['nextDueDate', /next.*(date|due)|due date/],
  ['expiresOn', /expir|valid until/],
  ['missed', /missed/],
  ['partial', /partial/],
  ['date', /date\b|^date|\b(datum|data|dato|fecha|timestamp|дата)\b|^(day|when|jour|дата)$/],
  ['time', /^(time|zeit|uhrzeit|heure|hora)$/],
  ['tank', /^tank ?number$/],
  ['type', /^(record |entry |cost |expense )?type$|^kostenart$/],
  ['lat', /latitude|^lat$/],
  ['lng', /longitude|^(lng|lon|long)$/],
  ['priceInCents', /pence|cents|^[pc]\/l/],
  [
    'price',
    /(\/|per ?|pro |par |au |por )(us |uk )?(l\b|lit|gal|unit)|unit ?(price|cost)|^(ppl|ppg|cpl|rate)$|(liter|litre|gallon) ?(price|preis|prijs|cost)/,
  ],
  ['someDistance', /^total (distance|miles|km|mileage)/],
  ['odometer', /^odo|\bodo|(km|kilometer|tacho) ?stand|compteur|reading|przebieg|пробег/],
  ['trip', /\btrip|teil km|driven|travell?ed|strecke$|gefahren|parcouru/],
  [
    'quantity',
    /^(?!.*(cost|price|paid)).*(\b(gal|gals|gallons?|l|ltrs?|lit(er|re|ro|ri|ry)s?|qty|kwh|kg)\b|volum|quantit|cantidad|menge|fuel ?(amount|consumed|added|used)|fill amount|литр)/,
  ],
  ['total', /total|spent|paid|gesamt|betrag|montant|importe|importo|bedrag|сумма/],
  [
    'someMoney',
    /price|cost|kost|preis|prix|precio|prezzo|preco|prijs|cout|cena|цена|dollars|^(usd|eur|gbp|euros?)$|[$£€]/,
  ],
  ['someAmount', /^amount|^amt\b/],
  ['someDistance', /mileage|milage|distance|\b(mi|miles|kms?|kilomet\w+)\b/],
  ['full', /full|^filled|^fill ?up$|^voll|^plein|lleno|pieno/],
  ['grade', /grade|octane|(fuel|gas) ?type|type of fuel|sorte/],
  ['someFuel', /^(fuel|gas|gasoline|petrol|diesel|kraftstoff|carburant|combustible)$/],
  [null, /\b(station ?id|city|state|country|street|postal)\b/],
  ['station', /station|brand|company|location|place|^where$|tankstelle|gasolinera|posto/],
  ['vendor', /vendor|shop|garage|mechanic|center|centre|provider|werkstatt/],
  ['vehicle', /^(vehicle|car)( ?name)?$|^(fahrzeug|vehicule|veh?iculo|auto)$/],
  ['tags', /^(tags?|labels?)$/],
  ['notes', /note|comment|remark|memo|bemerkung|notiz|nota|observa/],
  ['parts', /^parts?\b/],
  ['category', /description|service|categor|title|item|work|repair|maintenance|expense/],
];

export const FACT_HEADERS: Phrases<CsvField> = [
  ['vehicle', /^(vehicle )?name$/],
  ['make', /^(make|manufacturer)$/],
  ['model', /^model$/],
  ['year', /^year$/],
  ['plate', /plate$/],
  ['vin', /^vin\b/],
  ['tankCapacity', /tank capacity$/],
  ['distanceUnit', /^distance unit$/],
  ['volumeUnit', /^volume unit$/],
  ['currency', /currency$/],
  ['dateFormat', /^date format$/],
];

export const YES_OR_NO: Phrases<boolean> = [
  [true, /^(1(\.0)?|y|t|x|✓|✔|yes|true|wahr|vrai|full|filled|voll|plein|missed|reset|sim|si|j|ja|oui|tak|ano|да)\.?$/],
  [false, /^(0(\.0)?|n|f|-|no|false|falsch|faux|part|partial|nao|nein|nee|ne|non|nie|нет)\.?$/],
];

export const DISTANCE_WORDS: Phrases<DistanceUnit> = [
  ['km', /(\b|\d)(kms?|kilomet\w+)\b/],
  ['mi', /(\b|\d)(mi|miles?)\b/],
];

export type StatedVolume = VolumeUnit | 'anyGallon' | 'notLiquid';

export const VOLUME_WORDS: Phrases<StatedVolume> = [
  ['notLiquid', /kwh|kg\b|\bm3\b/],
  ['ukGal', /(uk|imp\w*)[ _.]*gal|gal\w* \(?(uk|imp)/],
  ['gal', /us[ _]?gal|gal\w* \(?us/],
  ['anyGallon', /(\b|\d)gal(lon)?s?\b/],
  ['L', /(\b|\d)(l|ltrs?|lit(er|re|ro|ri|ry)s?)\b/],
];

export const NOT_LIQUID_FUEL = /\b(electric\w*|el[eé]c?tric[oa]|strom|cng|gnv|gnc)\b/i;

export type RowMeaning = RecordType | 'bought' | 'sold' | 'notACost';

export const RECORD_WORDS: Phrases<RecordType> = [
  ['insurance', /insurance|versicherung|seguro|assurance/],
  ['registration', /registration|\brego\b|road tax|licen[cs]ing/],
];

export const TYPE_WORDS: Phrases<RowMeaning> = [
  ['bought', /^(bought|purchased?)$/],
  ['sold', /^(sold|sale)$/],
  ['notACost', /^(note|income|trip)$/],
  ...RECORD_WORDS,
  ['service', /service/],
  ['maintenance', /maintenance|repair/],
  ['expense', /expense|accident/],
];

export const SUMMARY_LABEL = /^((sub|grand )?totals?|sum|summe|gesamt|average|avg|mean)\b/i;
export const MONEY_WORDS = /cost|spen[dt]|paid|price/i;
