import { create } from 'zustand';
import type { SyncStatus } from '@/services/sync/scheduler';

export const useSyncStatus = create<{ status: SyncStatus }>(() => ({ status: { state: 'off' } }));
