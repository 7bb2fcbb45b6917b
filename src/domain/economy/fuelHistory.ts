import type { FillUp } from '@/domain/log/entities';
import { sumOf } from '@/domain/numbers/arithmetic';
import { compareText } from '@/domain/text/compare';
import { dayOf } from '@/domain/time/calendar';
import { type Judgement, judgeReadings, type Reading, SAME_STOP_KM, stepLimitKm } from './readings';

/** The driving between two full tanks. */
export interface Segment {
  distanceKm: number;
  liters: number;
}

/** A fill-up with everything that follows from its place in the history. A typo's `odometerKm` is null here. */
export interface FuelEntry extends Reading, Judgement {
  fillUp: FillUp;
  time: number;
  /** The segment that this fill-up closes. */
  segment: Segment | null;
  isTopOff: boolean;
}

export interface FuelHistory {
  /** Oldest first. */
  entries: FuelEntry[];
  stepLimitKm: number;
}

function unjudgedEntry(fillUp: FillUp): FuelEntry {
  return {
    fillUp,
    time: Date.parse(fillUp.at),
    day: dayOf(fillUp.at),
    odometerKm: fillUp.odometerKm,
    verdict: 'unknown',
    stepKm: 0,
    segment: null,
    isTopOff: false,
  };
}

function inDrivingOrder(a: FuelEntry, b: FuelEntry): number {
  return (
    a.time - b.time ||
    (a.odometerKm ?? -1) - (b.odometerKm ?? -1) ||
    Number(a.fillUp.filledTank) - Number(b.fillUp.filledTank) ||
    compareText(a.fillUp.id, b.fillUp.id)
  );
}

interface FullTank {
  entry: FuelEntry;
  km: number;
}

function topsOff({ fillUp, day }: FuelEntry, lastFull: FullTank): boolean {
  if (fillUp.odometerKm === null || fillUp.missedPrevious || day !== lastFull.entry.day) return false;
  return Math.abs(fillUp.odometerKm - lastFull.km) <= SAME_STOP_KM;
}

function closeSegments(entries: FuelEntry[]): void {
  let lastFull: FullTank | null = null;
  let liters = 0;

  for (const entry of entries) {
    const { fillUp, odometerKm } = entry;
    if (lastFull && topsOff(entry, lastFull)) {
      entry.isTopOff = true;
      if (lastFull.entry.segment) lastFull.entry.segment.liters += fillUp.liters;
      continue;
    }

    if (fillUp.missedPrevious || entry.verdict === 'break') lastFull = null;
    liters += fillUp.liters;
    if (!fillUp.filledTank || odometerKm === null) continue;

    if (lastFull && odometerKm > lastFull.km) entry.segment = { distanceKm: odometerKm - lastFull.km, liters };
    lastFull = { entry, km: odometerKm };
    liters = 0;
  }
}

/** Orders a vehicle's fill-ups, judges their readings and finds the segments. None of this is ever stored. */
export function fuelHistory(fillUps: FillUp[]): FuelHistory {
  const entries = fillUps.map(unjudgedEntry).sort(inDrivingOrder);
  const limitKm = stepLimitKm(entries);
  const judgements = judgeReadings(entries, limitKm);
  entries.forEach((entry, index) => {
    Object.assign(entry, judgements[index]);
    if (entry.verdict === 'typo') entry.odometerKm = null;
  });
  closeSegments(entries);
  return { entries, stepLimitKm: limitKm };
}

export function fillUpsOf({ entries }: FuelHistory): FillUp[] {
  return entries.map((entry) => entry.fillUp);
}

export function fillUpsExcept(history: FuelHistory, id: string): FillUp[] {
  return fillUpsOf(history).filter((fillUp) => fillUp.id !== id);
}

/** The history with one fill-up added, or put in place of its older self. */
export function historyWith(history: FuelHistory, fillUp: FillUp): FuelHistory {
  return fuelHistory([...fillUpsExcept(history, fillUp.id), fillUp]);
}

export function segmentsOf(entries: FuelEntry[]): Segment[] {
  return entries.map((entry) => entry.segment).filter((segment) => segment !== null);
}

export function litersPer100Km({ liters, distanceKm }: Segment): number {
  return (100 * liters) / distanceKm;
}

export function latestEconomy(entries: FuelEntry[]): number | null {
  const segment = entries.findLast((entry) => entry.segment)?.segment;
  return segment ? litersPer100Km(segment) : null;
}

/** The figure that a fill-up would get if it were saved now. */
export function economyOnceSaved(history: FuelHistory, fillUp: FillUp): number | null {
  return latestEconomy(historyWith(history, fillUp).entries.filter((entry) => entry.fillUp === fillUp));
}

/** Total fuel over total distance, in L/100 km: a mean of the figures would overweight short segments. */
export function averageEconomy(entries: FuelEntry[]): number | null {
  const segments = segmentsOf(entries);
  if (segments.length === 0) return null;
  return litersPer100Km({
    liters: sumOf(segments, (segment) => segment.liters),
    distanceKm: sumOf(segments, (segment) => segment.distanceKm),
  });
}

export function fuelSpend(entries: FuelEntry[]): number {
  return sumOf(entries, (entry) => entry.fillUp.totalCost);
}
