import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { countUnsent, discardStuckRows } from '@/db/logRows/outbox';
import { readStuckChanges } from '@/services/sync/stuckChanges';
import { useSyncStatus } from '@/store/syncStatus';
import { useApp } from './useApp';
import { useForeground } from './useForeground';
import { useReplacingWrite } from './useGarage';

/** Syncs at launch, on returning to the app, and when the network comes back. */
export function useSyncTriggers(): void {
  const { sync, network } = useApp();
  useForeground(sync.now);
  useEffect(() => network.onReconnect(sync.now), [network, sync]);
  useEffect(() => {
    void sync.now();
    return () => sync.cancel();
  }, [sync]);
}

export function useIsSyncOn(): boolean {
  return useSyncStatus(({ status }) => status.state !== 'off');
}

export function useUnsentChanges() {
  const { database } = useApp();
  return useQuery({
    queryKey: ['log', 'unsent'],
    queryFn: () =>
      database.read(async (sql) => ({ count: await countUnsent(sql), stuck: await readStuckChanges(sql) })),
    gcTime: 0,
  }).data;
}

export function useDiscardStuckChanges() {
  return useReplacingWrite(discardStuckRows);
}
