import { createContext, use } from 'react';
import type { Http } from '@/api/client';
import type { Database } from '@/db/database';
import type { Services } from '@/services/services';
import type { SyncScheduler } from '@/services/sync/scheduler';

/** The services that were handed in, and what start-up made of them. */
export interface RunningApp extends Services {
  database: Database;
  http: Http;
  sync: SyncScheduler;
}

export const AppContext = createContext<RunningApp | null>(null);

export function useApp(): RunningApp {
  const app = use(AppContext);
  if (!app) throw new Error('useApp was called before start-up finished.');
  return app;
}
