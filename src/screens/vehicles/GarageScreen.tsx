import { useIsWide } from '@/theme/useIsWide';
import { AnalyticsScreen } from '../analytics/AnalyticsScreen';
import { GaragePane } from './GaragePane';

/** Where the vehicles are in the side pane, the first screen shows their figures instead. */
export function GarageScreen() {
  return useIsWide() ? <AnalyticsScreen /> : <GaragePane />;
}
