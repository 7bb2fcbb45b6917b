import { type DueItem, isLedByDistance } from '@/domain/due/dueItems';
import { daysBetween, today } from '@/domain/time/calendar';
import type { RecordData } from '@contract/rows';
import { formatDay, formatDistance, joinDetails } from './format';
import { t } from '.';

export function recordName({ category, type }: RecordData): string {
  return category ?? t(`records.types.${type}`);
}

/** Leads with whichever of date and distance runs out first, and gives the other as the detail. */
export function describeDue(item: DueItem): { headline: string; detail: string } {
  const { record, dueOn, remainingKm, forecastOn } = item;
  const unit = item.vehicle.distanceUnit;
  const name = recordName(record);
  const reading = formatDistance(record.nextDueOdometerKm, unit);

  if (remainingKm !== null && isLedByDistance(item, today())) {
    const distance = formatDistance(Math.abs(remainingKm), unit);
    const forecast = forecastOn && forecastOn > today() && t('due.around', { day: formatDay(forecastOn) });
    return {
      headline: t(remainingKm < 0 ? 'due.distanceOver' : 'due.inDistance', { name, distance }),
      detail: joinDetails(forecast || reading, dueOn && t('due.orBy', { day: formatDay(dueOn) })),
    };
  }
  if (!dueOn) return { headline: t('due.atReading', { name, reading }), detail: '' };

  const days = daysBetween(today(), dueOn);
  return {
    headline: t(days < 0 ? 'due.daysOver' : 'due.inDays', { name, count: Math.abs(days) }),
    detail: joinDetails(formatDay(dueOn), record.nextDueOdometerKm !== null && t('due.orAt', { reading })),
  };
}
