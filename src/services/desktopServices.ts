import { randomUUID } from 'expo-crypto';
import { desktopFiles } from './files/desktopFiles';
import type { Services } from './services';
import { openDeviceDatabase } from './sqlite/connect';
import { claimDatabaseForTab } from './sqlite/tabLock';

export function desktopServices(): Services {
  return {
    openDatabase: (onBlocked) => claimDatabaseForTab(onBlocked).then(openDeviceDatabase),
    newId: randomUUID,
    billing: null,
    reminders: null,
    files: desktopFiles,
  };
}
