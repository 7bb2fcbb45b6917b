import { useAppearanceFlag } from '@/hooks/useAppearanceFlag';
import { useScheduledReminders } from '@/hooks/useDueItems';
import { useStoreUpdates } from '@/hooks/usePlan';
import { useSyncTriggers } from '@/hooks/useSync';

/** What runs for as long as the app is open, whichever screen is showing. */
export function BackgroundWork() {
  useStoreUpdates();
  useAppearanceFlag();
  useScheduledReminders();
  useSyncTriggers();
  return null;
}
