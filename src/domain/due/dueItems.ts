import { drivenKm, type TrustedReading, trustedReadings } from '@/domain/economy/odometer';
import type { Vehicle, VehicleRecord } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { compareText } from '@/domain/text/compare';
import { fold } from '@/domain/text/search';
import { addToDay, daysBetween, earliestDay } from '@/domain/time/calendar';
import type { RecordData } from '@contract/rows';

const SOON_DAYS = 30;
const SOON_KM = 800;
const READINGS_FOR_PACE = 10;
const FURTHEST_FORECAST_DAYS = 3650;

const URGENCIES = ['overdue', 'soon', 'later'] as const;

export interface DueItem {
  vehicle: Vehicle;
  record: VehicleRecord;
  dueOn: string | null;
  remainingKm: number | null;
  /** When recent driving will reach the odometer target. */
  forecastOn: string | null;
  /** Whichever of the two days comes first. */
  expectedOn: string | null;
  urgency: (typeof URGENCIES)[number];
}

/** Records of one series follow on from each other, as oil changes do. */
export function seriesOf({ type, category }: RecordData): string {
  return `${type}/${fold(category ?? '')}`;
}

export function fallsDue({ expiresOn, nextDueDate, nextDueOdometerKm }: RecordData): boolean {
  return expiresOn !== null || nextDueDate !== null || nextDueOdometerKm !== null;
}

function forecastDay(targetKm: number, recent: TrustedReading[]): string | null {
  const [first, ...rest] = recent;
  const last = rest.at(-1);
  if (!first || !last || last.day <= first.day) return null;

  const kmPerDay = drivenKm(rest) / daysBetween(first.day, last.day);
  const days = Math.max(0, Math.ceil((targetKm - last.km) / kmPerDay));
  return days <= FURTHEST_FORECAST_DAYS ? addToDay(last.day, days, 'day') : null;
}

function urgencyOf(daysLeft: number, remainingKm: number): DueItem['urgency'] {
  if (daysLeft < 0 || remainingKm < 0) return 'overdue';
  return daysLeft <= SOON_DAYS || remainingKm <= SOON_KM ? 'soon' : 'later';
}

function openItemsOf(logbook: Logbook, today: string): DueItem[] {
  const { vehicle, records } = logbook;
  const latestOfEachSeries = new Map(records.map((record) => [seriesOf(record), record]));
  const open = [...latestOfEachSeries.values()].filter(fallsDue);
  if (open.length === 0 || vehicle.status === 'archived' || vehicle.role === 'removed') return [];

  const recent = trustedReadings(logbook).slice(-READINGS_FOR_PACE);
  const nowKm = recent.at(-1)?.km ?? vehicle.startOdometerKm;
  return open.map((record) => {
    const targetKm = record.nextDueOdometerKm;
    const dueOn = earliestDay(record.expiresOn, record.nextDueDate);
    const remainingKm = targetKm === null || nowKm === null ? null : targetKm - nowKm;
    const forecastOn = targetKm === null ? null : forecastDay(targetKm, recent);
    const urgency = urgencyOf(dueOn ? daysBetween(today, dueOn) : Infinity, remainingKm ?? Infinity);
    return { vehicle, record, dueOn, remainingKm, forecastOn, expectedOn: earliestDay(dueOn, forecastOn), urgency };
  });
}

function mostUrgentFirst(a: DueItem, b: DueItem): number {
  const noDate = '9999';
  return (
    URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency) ||
    compareText(a.expectedOn ?? noDate, b.expectedOn ?? noDate)
  );
}

/** An expiry or a next-due stays open until a later record of the same type and category exists. */
export function dueItems(logbooks: Logbook[], today: string): DueItem[] {
  return logbooks.flatMap((logbook) => openItemsOf(logbook, today)).sort(mostUrgentFirst);
}

/** Whether distance, rather than the date, is what the driver will run out of first. */
export function isLedByDistance({ dueOn, remainingKm, forecastOn }: DueItem, today: string): boolean {
  if (remainingKm === null) return false;
  if (dueOn === null || remainingKm < 0) return true;
  if (dueOn < today) return false;
  return forecastOn === null ? remainingKm <= SOON_KM : forecastOn < dueOn;
}
