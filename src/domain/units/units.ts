import type { DistanceUnit, VolumeUnit } from '@contract/rows';

export const ECONOMY_UNITS = ['l100km', 'kmpl', 'mpg', 'mpgUk'] as const;
export type EconomyUnit = (typeof ECONOMY_UNITS)[number];

export type Unit = DistanceUnit | VolumeUnit;

/** Each unit's size in km or liters, and the decimals that an odometer or a pump shows. */
const UNITS: Record<Unit, { size: number; decimals: number }> = {
  km: { size: 1, decimals: 1 },
  mi: { size: 1.609344, decimals: 1 },
  L: { size: 1, decimals: 3 },
  gal: { size: 3.785411784, decimals: 3 },
  ukGal: { size: 4.54609, decimals: 3 },
};

export function toMetric(value: number, unit: Unit): number {
  return value * UNITS[unit].size;
}

export function fromMetric(value: number, unit: Unit): number {
  return value / UNITS[unit].size;
}

export function unitDecimals(unit: Unit): number {
  return UNITS[unit].decimals;
}

export function economyIn(unit: EconomyUnit, litersPer100Km: number): number {
  switch (unit) {
    case 'l100km':
      return litersPer100Km;
    case 'kmpl':
      return 100 / litersPer100Km;
    case 'mpg':
      return fromMetric(100, 'mi') / fromMetric(litersPer100Km, 'gal');
    case 'mpgUk':
      return fromMetric(100, 'mi') / fromMetric(litersPer100Km, 'ukGal');
  }
}
