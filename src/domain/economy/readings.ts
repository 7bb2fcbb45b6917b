import { median } from '@/domain/numbers/arithmetic';

/** Readings this close together were taken at the same stop. */
export const SAME_STOP_KM = 5;

const SMALLEST_LIMIT_KM = 3000;
const MEDIANS_IN_LIMIT = 5;
const STEPS_FOR_MEDIAN = 5;
const READINGS_AHEAD = 3;

export interface Reading {
  day: string;
  odometerKm: number | null;
}

/**
 * A `typo` is treated as unknown. A `break` (a rollover, a new odometer, months unlogged) is trusted, but nothing is
 * counted across it.
 */
export type Verdict = 'sound' | 'unknown' | 'typo' | 'break';

export interface Judgement {
  verdict: Verdict;
  /** The distance driven since the last trusted reading, or 0 where none can be counted. */
  stepKm: number;
}

interface KnownReading {
  position: number;
  day: string;
  km: number;
}

function knownReadings(readings: Reading[]): KnownReading[] {
  const known: KnownReading[] = [];
  readings.forEach(({ day, odometerKm }, position) => {
    if (odometerKm !== null) known.push({ position, day, km: odometerKm });
  });
  return known;
}

/** The furthest that this vehicle plausibly goes between two fill-ups. */
export function stepLimitKm(readings: Reading[]): number {
  const steps: number[] = [];
  let previousKm = Infinity;
  for (const { odometerKm } of readings) {
    if (odometerKm === null) continue;
    if (odometerKm > previousKm) steps.push(odometerKm - previousKm);
    previousKm = odometerKm;
  }
  if (steps.length < STEPS_FOR_MEDIAN) return SMALLEST_LIMIT_KM;
  return Math.max(SMALLEST_LIMIT_KM, MEDIANS_IN_LIMIT * median(steps));
}

function isPlausible(from: KnownReading, to: KnownReading, limitKm: number): boolean {
  const stepKm = to.km - from.km;
  const shortest = from.day === to.day ? 0 : SAME_STOP_KM;
  const tanksInStep = to.position - from.position;
  return stepKm >= shortest && stepKm <= limitKm * tanksInStep;
}

/** The one rule for odometer readings, for economy and distance alike. Takes them oldest first. */
export function judgeReadings(readings: Reading[], limitKm: number): Judgement[] {
  const judgements = readings.map((): Judgement => ({ verdict: 'unknown', stepKm: 0 }));
  const known = knownReadings(readings);
  let lastTrusted: KnownReading | undefined;

  function judge(reading: KnownReading, index: number): Judgement {
    const from = lastTrusted;
    if (!from) return { verdict: 'sound', stepKm: 0 };
    if (isPlausible(from, reading, limitKm)) return { verdict: 'sound', stepKm: reading.km - from.km };

    const ahead = known.slice(index + 1, index + 1 + READINGS_AHEAD);
    const carriesOnWithoutIt = ahead.some((later) => isPlausible(from, later, limitKm));
    return { verdict: carriesOnWithoutIt ? 'typo' : 'break', stepKm: 0 };
  }

  known.forEach((reading, index) => {
    const judgement = judge(reading, index);
    judgements[reading.position] = judgement;
    if (judgement.verdict !== 'typo') lastTrusted = reading;
  });
  return judgements;
}
