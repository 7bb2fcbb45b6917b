import type { Sql } from '@/db/database';

/** Everything that touches a device, a store or a network. An entry point builds these and hands them to the app. */
export interface Services {
  /** Calls `onBlocked` if it has to wait for another window to close the database. */
  connectToDatabase: (onBlocked: () => void) => Promise<Sql>;
  newId: () => string;
}
