import type { Logbook } from '@/domain/log/logbook';
import { useSettings } from '@/hooks/useSettings';
import type { DistanceUnit } from '@contract/rows';

/** One vehicle's figures are in its own unit, and several vehicles' in the driver's. */
export function useDistanceUnit(logbooks: Logbook[]): DistanceUnit {
  const { distanceUnit } = useSettings();
  const [only, ...others] = logbooks;
  return only && others.length === 0 ? only.vehicle.distanceUnit : distanceUnit;
}
