import type { VehicleRecord } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { sumOf } from '@/domain/numbers/arithmetic';

export interface TrustedReading {
  day: string;
  km: number;
  /** The plausible distance that ends at this reading. */
  stepKm: number;
}

/** A record's reading counts only if it is higher than the last and no older, since real records hold zeros and guesses. */
export function recordedSince(last: { day?: string | null; km: number | null } | null, records: VehicleRecord[]) {
  const readings: { day: string; km: number }[] = [];
  for (const { at: day, odometerKm: km } of records) {
    const previous = readings.at(-1) ?? last;
    if (km !== null && km > (previous?.km ?? 0) && day >= (previous?.day ?? '')) readings.push({ day, km });
  }
  return readings;
}

/** Every reading that counts toward distance, oldest first. The starting odometer comes before the first fill-up. */
export function trustedReadings({ vehicle, history, records }: Logbook): TrustedReading[] {
  const readings: TrustedReading[] = [];
  let lastKm = vehicle.startOdometerKm;
  let tanksInStep = 1;

  function stepTo(km: number): number {
    const stepKm = km - (lastKm ?? km);
    return stepKm > 0 && stepKm <= history.stepLimitKm * tanksInStep ? stepKm : 0;
  }

  function trust(day: string, km: number, stepKm: number) {
    readings.push({ day, km, stepKm });
    lastKm = km;
    tanksInStep = 1;
  }

  for (const { day, odometerKm, stepKm } of history.entries) {
    if (odometerKm === null) tanksInStep++;
    else trust(day, odometerKm, readings.length === 0 ? stepTo(odometerKm) : stepKm);
  }
  for (const { day, km } of recordedSince({ day: readings.at(-1)?.day, km: lastKm }, records))
    trust(day, km, stepTo(km));
  return readings;
}

export function lastOdometerKm(logbook: Logbook): number | null {
  return trustedReadings(logbook).at(-1)?.km ?? logbook.vehicle.startOdometerKm;
}

export function drivenKm(readings: TrustedReading[]): number {
  return sumOf(readings, (reading) => reading.stepKm);
}
