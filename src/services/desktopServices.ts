import { randomUUID } from 'expo-crypto';
import { lazy } from 'react';
import { CONFIG } from '@/config';
import { desktopFiles } from './files/desktopFiles';
import { deviceNetwork } from './network';
import { desktopSecrets } from './secrets/desktopSecrets';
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
    network: deviceNetwork,
    secrets: desktopSecrets,
    server: CONFIG.server,
    ClusterMap: CONFIG.googleMapsKeys.web ? lazy(() => import('@/components/map/DesktopMap')) : null,
  };
}
