import type { Logbook } from '@/domain/log/logbook';
import { Report } from './Report';

export function StatsTab({ logbook }: { logbook: Logbook }) {
  return <Report logbooks={[logbook]} />;
}
