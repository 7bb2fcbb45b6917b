import { createContext, use } from 'react';
import type { Database } from '@/db/database';
import type { Services } from '@/services/services';

/** The services that were handed in, and what start-up made of them. */
export interface RunningApp extends Services {
  database: Database;
}

export const AppContext = createContext<RunningApp | null>(null);

export function useApp(): RunningApp {
  const app = use(AppContext);
  if (!app) throw new Error('useApp was called before start-up finished.');
  return app;
}
