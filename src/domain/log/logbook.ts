import { fillUpsExcept, type FuelHistory, fuelHistory, historyWith } from '@/domain/economy/fuelHistory';
import { relabel } from '@/domain/money/money';
import { sumOf } from '@/domain/numbers/arithmetic';
import { compareText } from '@/domain/text/compare';
import type { RecordData } from '@contract/rows';
import type { FillUp, Vehicle, VehicleRecord } from './entities';

/** A vehicle with everything logged against it. */
export interface Logbook {
  vehicle: Vehicle;
  history: FuelHistory;
  /** Oldest first. */
  records: VehicleRecord[];
}

/** Within a day, the record that falls due later is the later one: it is the renewal of the other. */
function inRecordOrder(a: VehicleRecord, b: VehicleRecord): number {
  return (
    compareText(a.at, b.at) ||
    compareText(a.expiresOn ?? a.nextDueDate ?? '', b.expiresOn ?? b.nextDueDate ?? '') ||
    (a.nextDueOdometerKm ?? 0) - (b.nextDueOdometerKm ?? 0) ||
    compareText(a.id, b.id)
  );
}

/** Logs saved before the vehicle's currency changed are relabelled here, so no stored row ever has to be rewritten. */
export function logbookOf(vehicle: Vehicle, fillUps: FillUp[], records: VehicleRecord[]): Logbook {
  const { currency } = vehicle;
  const relabelFillUp = (log: FillUp) =>
    log.currency === currency ? log : { ...log, currency, totalCost: relabel(log.totalCost, log.currency, currency) };
  const relabelRecord = (log: VehicleRecord) =>
    log.currency === currency ? log : { ...log, currency, cost: relabel(log.cost, log.currency, currency) };
  return {
    vehicle,
    history: fuelHistory(fillUps.map(relabelFillUp)),
    records: records.map(relabelRecord).sort(inRecordOrder),
  };
}

export function withFillUp(logbook: Logbook, fillUp: FillUp): Logbook {
  return { ...logbook, history: historyWith(logbook.history, fillUp) };
}

export function withoutFillUp(logbook: Logbook, { id }: FillUp): Logbook {
  return { ...logbook, history: fuelHistory(fillUpsExcept(logbook.history, id)) };
}

export function withoutRecord(logbook: Logbook, { id }: VehicleRecord): Logbook {
  return { ...logbook, records: logbook.records.filter((record) => record.id !== id) };
}

export function withRecord(logbook: Logbook, record: VehicleRecord): Logbook {
  return { ...logbook, records: [...withoutRecord(logbook, record).records, record].sort(inRecordOrder) };
}

export function recordSpend(records: RecordData[]): number {
  return sumOf(records, (record) => record.cost);
}

export function isEmpty({ history, records }: Logbook): boolean {
  return history.entries.length === 0 && records.length === 0;
}
