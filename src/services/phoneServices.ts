import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { PhoneMap } from '@/components/map/PhoneMap';
import { CONFIG } from '@/config';
import { storeBilling } from './billing/storeBilling';
import { phoneFiles } from './files/phoneFiles';
import { deviceLocator } from './location';
import { deviceNetwork } from './network';
import { devicePhotos } from './photos';
import { localNotifications } from './reminders/localNotifications';
import { phoneSecrets } from './secrets/phoneSecrets';
import type { Services } from './services';
import { openDeviceDatabase } from './sqlite/connect';
import { readBundledDataset } from './stations/bundledDataset';
import { createStationFinder } from './stations/stationFinder';
import { mlKitReader } from './textReader/mlKitReader';

/** The system may have cleared its cache already. */
function deleteIfThere(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function phoneServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    newId: randomUUID,
    billing: storeBilling(),
    reminders: localNotifications(),
    files: phoneFiles,
    locator: deviceLocator,
    stationFinder: createStationFinder(() => readBundledDataset((uri) => new File(uri).text())),
    photos: devicePhotos(deleteIfThere),
    textReader: mlKitReader,
    network: deviceNetwork,
    secrets: phoneSecrets,
    server: CONFIG.server,
    ClusterMap: Platform.select(CONFIG.googleMapsKeys) ? PhoneMap : null,
  };
}
