import { create } from 'zustand';
import type { SyncStatus } from '@/services/sync/scheduler';
import { useFlags } from './flags';

export const useSyncStatus = create<{ status: SyncStatus }>(() => ({ status: { state: 'off' } }));

export function showSyncStatus(status: SyncStatus): void {
  useSyncStatus.setState({ status });
  if (status.state === 'upToDate') useFlags.setState({ lastSyncAt: status.at });
}
