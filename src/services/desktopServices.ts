import { randomUUID } from 'expo-crypto';
import type { Services } from './services';
import { connectToSqlite } from './sqlite/connect';
import { claimDatabaseForTab } from './sqlite/tabLock';

export function desktopServices(): Services {
  return {
    connectToDatabase: (onBlocked) => claimDatabaseForTab(onBlocked).then(connectToSqlite),
    newId: randomUUID,
  };
}
