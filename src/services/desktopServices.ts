import { randomUUID } from 'expo-crypto';
import { lazy } from 'react';
import { CONFIG } from '@/config';
import { desktopFiles } from './files/desktopFiles';
import { deviceLocator } from './location';
import { deviceNetwork } from './network';
import { devicePhotos } from './photos';
import { desktopSecrets } from './secrets/desktopSecrets';
import type { Services } from './services';
import { openDeviceDatabase } from './sqlite/connect';
import { claimDatabaseForTab } from './sqlite/tabLock';
import { readBundledDataset } from './stations/bundledDataset';
import { createStationFinder } from './stations/stationFinder';
import { tesseractReader } from './textReader/tesseractReader';

export function desktopServices(): Services {
  return {
    openDatabase: (onBlocked) => claimDatabaseForTab(onBlocked).then(openDeviceDatabase),
    newId: randomUUID,
    billing: null,
    reminders: null,
    files: desktopFiles,
    locator: deviceLocator,
    stationFinder: createStationFinder(() => readBundledDataset(async (uri) => (await fetch(uri)).text())),
    photos: devicePhotos((uri) => URL.revokeObjectURL(uri)),
    textReader: tesseractReader({
      workerPath: '/ocr/worker.min.js',
      corePath: '/ocr',
      langPath: '/ocr',
      workerBlobURL: false,
    }),
    network: deviceNetwork,
    secrets: desktopSecrets,
    server: CONFIG.server,
    ClusterMap: CONFIG.googleMapsKeys.web ? lazy(() => import('@/components/map/DesktopMap')) : null,
  };
}
