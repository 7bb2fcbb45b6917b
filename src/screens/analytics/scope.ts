import type { Period } from '@/domain/analytics/period';
import type { Logbook } from '@/domain/log/logbook';

/** What every card is drawn from. */
export interface Scope {
  logbooks: Logbook[];
  currency: string;
  /** The logbooks kept in that currency, which alone may be added up. */
  inCurrency: Logbook[];
  period: Period;
  before: Period | null;
}
