import { randomUUID } from 'expo-crypto';
import { storeBilling } from './billing/storeBilling';
import type { Services } from './services';
import { openDeviceDatabase } from './sqlite/connect';

export function phoneServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    newId: randomUUID,
    billing: storeBilling(),
  };
}
