import type { FillUpData } from '@contract/rows';

/** A row that is, or was meant to be, a fill-up. */
export interface FuelRow {
  time: number | null;
  tripKm: number | null;
  /** Null if the row was skipped. */
  data: FillUpData | null;
}

/** A row with no readable date stays behind its neighbour in the file. */
function oldestFirst(rows: FuelRow[]): FuelRow[] {
  const times = rows.map(({ time }) => time).filter((time) => time !== null);
  const inFileOrder = (times[0] ?? 0) > (times.at(-1) ?? 0) ? [...rows].reverse() : rows;
  let lastTime = 0;
  const timed = inFileOrder.map((row) => {
    lastTime = row.time ?? lastTime;
    return { ...row, time: lastTime };
  });
  return timed.sort((a, b) => a.time - b.time);
}

/**
 * Fills in what one file's fill-ups take from each other. Where there are trips and no odometer, the trips are added
 * up. After a row whose fuel or distance is lost, the next is marked as following a missed fill-up.
 */
export function linkFillUps(rows: FuelRow[], startKm: number): void {
  const addsTrips = rows.some(({ tripKm }) => tripKm !== null) && rows.every(({ data }) => !data?.odometerKm);
  let odometerKm = startKm;
  let followsGap = false;

  oldestFirst(rows).forEach(({ data, tripKm }, index) => {
    const lacksTrip = addsTrips && tripKm === null && index > 0;
    odometerKm += tripKm ?? 0;
    if (data && addsTrips && !lacksTrip) data.odometerKm = odometerKm;
    if (data && followsGap) data.missedPrevious = true;
    followsGap = !data || lacksTrip;
  });
}
