import type { ComponentType } from 'react';
import type { ServerAddress } from '@/api/client';
import type { ClusterMapProps } from '@/components/map/ClusterPin';
import type { Database } from '@/db/database';
import type { Billing } from './billing/billing';
import type { Files } from './files/files';
import type { Locator } from './location';
import type { Network } from './network';
import type { Photos } from './photos';
import type { Reminders } from './reminders/reminders';
import type { Secrets } from './secrets/secrets';
import type { StationFinder } from './stations/stationFinder';
import type { TextReader } from './textReader/textReader';

/** Everything that touches a device, a store or a network. An entry point builds these and hands them to the app. */
export interface Services {
  /** Calls `onBlocked` if it has to wait for another window to close the database. */
  openDatabase: (onBlocked: () => void) => Promise<Database>;
  newId: () => string;
  /** Null on desktop, which has no store. */
  billing: Billing | null;
  /** Null on desktop, which has the banner alone. */
  reminders: Reminders | null;
  files: Files;
  locator: Locator;
  stationFinder: StationFinder;
  photos: Photos;
  textReader: TextReader;
  network: Network;
  secrets: Secrets;
  /** Null in a build that has no sync server. */
  server: ServerAddress | null;
  /** Null in a build that has no Google Maps key. */
  ClusterMap: ComponentType<ClusterMapProps> | null;
}
