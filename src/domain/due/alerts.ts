import { addToDay, localMoment } from '@/domain/time/calendar';
import type { DueItem } from './dueItems';

const DAYS_AHEAD = [7, 0];
const TIME_OF_DAY = '09:00';

/** iOS keeps no more scheduled notifications than this. */
const MOST_ALERTS = 64;

export interface DueAlert {
  item: DueItem;
  daysAhead: number;
  moment: Date;
}

/** When to notify: a week before and on the day, soonest first. */
export function upcomingAlerts(items: DueItem[], now: Date): DueAlert[] {
  const alerts: DueAlert[] = [];
  for (const item of items) {
    if (!item.expectedOn) continue;
    for (const daysAhead of DAYS_AHEAD) {
      const moment = localMoment(`${addToDay(item.expectedOn, -daysAhead, 'day')}T${TIME_OF_DAY}`);
      if (moment > now) alerts.push({ item, daysAhead, moment });
    }
  }
  return alerts.sort((a, b) => a.moment.getTime() - b.moment.getTime()).slice(0, MOST_ALERTS);
}
