import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { PhoneMap } from '@/components/map/PhoneMap';
import { CONFIG } from '@/config';
import { storeBilling } from './billing/storeBilling';
import { phoneFiles } from './files/phoneFiles';
import { deviceNetwork } from './network';
import { localNotifications } from './reminders/localNotifications';
import { phoneSecrets } from './secrets/phoneSecrets';
import type { Services } from './services';
import { openDeviceDatabase } from './sqlite/connect';

export function phoneServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    newId: randomUUID,
    billing: storeBilling(),
    reminders: localNotifications(),
    files: phoneFiles,
    network: deviceNetwork,
    secrets: phoneSecrets,
    server: CONFIG.server,
    ClusterMap: Platform.select(CONFIG.googleMapsKeys) ? PhoneMap : null,
  };
}
