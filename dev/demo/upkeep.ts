import { blankRecord } from '@/domain/records/recordForm';
import { addToDay, dayOf } from '@/domain/time/calendar';
import { toMetric } from '@/domain/units/units';
import type { FillUpData, RecordData } from '@contract/rows';

const OIL_INTERVAL_KM = toMetric(5000, 'mi');

type Job = (at: string, odometerKm: number) => Partial<RecordData>;

const JOBS: Job[] = [
  () => ({ type: 'expense', category: 'Car wash', cost: 1400, odometerKm: null }),
  (at) => ({
    type: 'insurance',
    vendor: 'Front Range Mutual',
    cost: 61_200,
    odometerKm: null,
    expiresOn: addToDay(at, 6, 'month'),
  }),
  () => ({
    type: 'maintenance',
    category: 'Tire rotation',
    vendor: 'Colfax Tire',
    cost: 3500,
    notes: 'Tread even all round',
  }),
  (at, odometerKm) => ({
    category: 'Oil change',
    vendor: 'Platte Auto Care',
    cost: 6850,
    parts: '0W-20, oil filter',
    nextDueDate: addToDay(at, 7, 'month'),
    nextDueOdometerKm: odometerKm + OIL_INTERVAL_KM,
  }),
];

/** Made-up records that go round the usual jobs, spread over a history of fill-ups. */
export function upkeep(fillUps: FillUpData[], count: number): RecordData[] {
  const records: RecordData[] = [];
  for (let index = 0; index < count; index++) {
    const visit = fillUps.at(-1 - Math.floor((index * fillUps.length) / count));
    if (!visit?.odometerKm) continue;
    const at = dayOf(visit.at);
    records.push({
      ...blankRecord(at, visit.currency),
      odometerKm: visit.odometerKm,
      ...JOBS[index % JOBS.length]?.(at, visit.odometerKm),
    });
  }
  return records;
}
