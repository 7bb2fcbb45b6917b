import { useDeferredValue, useMemo } from 'react';
import type { Logbook } from '@/domain/log/logbook';
import { Report } from './Report';

export function StatsTab({ logbook }: { logbook: Logbook }) {
  // The tab stays mounted behind the others, and must not hold up a save on the Fuel tab.
  const settled = useDeferredValue(logbook);
  const logbooks = useMemo(() => [settled], [settled]);
  return <Report logbooks={logbooks} />;
}
