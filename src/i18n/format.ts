import { moneyDecimals, priceDecimals, toMajorUnits } from '@/domain/money/money';
import { dayOf, localClockTime, today } from '@/domain/time/calendar';
import { economyIn, type EconomyUnit, fromMetric, toMetric } from '@/domain/units/units';
import type { DistanceUnit, FillUpData, VehicleData, VolumeUnit } from '@contract/rows';
import { DEVICE_REGION } from './region';
import { t } from '.';

export const UNKNOWN = '–';

/** English words, with the region's own way of writing numbers and dates. */
const LOCALE = `en-${DEVICE_REGION}`;

/** Making an Intl formatter is slow on Hermes, so each is made once. */
function reused<Options, Formatter>(make: (options: Options) => Formatter): (options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (options) => {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? make(options);
    formatters.set(key, formatter);
    return formatter;
  };
}

const numbers = reused((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(LOCALE, options));

// Days and clock times have no zone. Reading and writing them as UTC keeps them as they are.
const dates = reused(
  (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' }),
);

export function formatNumber(value: number, minimumFractionDigits = 0, maximumFractionDigits = minimumFractionDigits) {
  return numbers({ minimumFractionDigits, maximumFractionDigits }).format(value);
}

function formatCurrency(amount: number, currency: string, decimals: number): string {
  return numbers({
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(amount);
}

export function formatMoney(minorUnits: number, currency: string): string {
  return formatCurrency(toMajorUnits(minorUnits, currency), currency, moneyDecimals(currency));
}

export function formatUnitPrice(pricePerUnit: number, currency: string): string {
  return formatCurrency(pricePerUnit, currency, priceDecimals(currency));
}

export function currencySymbol(currency: string): string {
  return formatCurrency(0, currency, 0).replace(/[\d\s]/g, '');
}

export function formatDistance(km: number | null, unit: DistanceUnit): string {
  return km === null ? UNKNOWN : `${formatNumber(fromMetric(km, unit), 0, 1)} ${t(`units.${unit}`)}`;
}

export function formatVolume(liters: number, unit: VolumeUnit, decimals = unit === 'L' ? 2 : 3): string {
  return `${formatNumber(fromMetric(liters, unit), decimals)} ${t(`units.${unit}`)}`;
}

export function formatEconomyFigure(litersPer100Km: number | null, unit: EconomyUnit): string {
  return litersPer100Km === null ? UNKNOWN : formatNumber(economyIn(unit, litersPer100Km), 1);
}

export function formatEconomy(litersPer100Km: number | null, unit: EconomyUnit): string {
  return litersPer100Km === null ? UNKNOWN : `${formatEconomyFigure(litersPer100Km, unit)} ${t(`units.${unit}`)}`;
}

export function formatShortDay(day: string): string {
  return dates({ month: 'short', day: 'numeric' }).format(new Date(day));
}

export function formatFullDay(day: string): string {
  return dates({ year: 'numeric', month: 'short', day: 'numeric' }).format(new Date(day));
}

/** Leaves this year unsaid. */
export function formatDay(day: string): string {
  return day.slice(0, 4) === today().slice(0, 4) ? formatShortDay(day) : formatFullDay(day);
}

export function formatMonth(month: string): string {
  return dates({ year: 'numeric', month: 'long' }).format(new Date(`${month}-01`));
}

export function formatClockTime(clockTime: string): string {
  const day = dayOf(clockTime);
  const time = dates({ hour: 'numeric', minute: '2-digit' }).format(new Date(`${clockTime}:00Z`));
  return `${day === today() ? t('common.today') : formatDay(day)}, ${time}`;
}

export function formatMoment(moment: Date | number): string {
  return formatClockTime(localClockTime(moment));
}

/** The details that are known, on one line. */
export function joinDetails(...details: (string | number | null | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatFillUp(fillUp: FillUpData, { currency, distanceUnit }: VehicleData): string {
  return joinDetails(
    formatVolume(fillUp.liters, fillUp.quantityUnit),
    formatUnitPrice(fillUp.pricePerUnit, currency),
    fillUp.odometerKm !== null && formatDistance(fillUp.odometerKm, distanceUnit),
  );
}

export function formatShortMonth(month: string, { withYear = false } = {}): string {
  return dates({ month: 'short', year: withYear ? 'numeric' : undefined }).format(new Date(`${month}-01`));
}

export function formatRoundMoney(minorUnits: number, currency: string): string {
  return formatCurrency(toMajorUnits(minorUnits, currency), currency, 0);
}

export function formatCostPerDistance(minorUnitsPerKm: number | null, currency: string, unit: DistanceUnit): string {
  if (minorUnitsPerKm === null) return UNKNOWN;
  const amount = toMajorUnits(minorUnitsPerKm * toMetric(1, unit), currency);
  return `${formatCurrency(amount, currency, 2)} / ${t(`units.${unit}`)}`;
}

export function formatPricePer(unit: VolumeUnit, perLiter: number | null, currency: string): string {
  return perLiter === null ? UNKNOWN : formatUnitPrice(perLiter * toMetric(1, unit), currency);
}

export function formatPercent(share: number): string {
  return `${formatNumber(Math.abs(share) * 100)}%`;
}
