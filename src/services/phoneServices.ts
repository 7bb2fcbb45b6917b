import { randomUUID } from 'expo-crypto';
import { storeBilling } from './billing/storeBilling';
import { phoneFiles } from './files/phoneFiles';
import { localNotifications } from './reminders/localNotifications';
import type { Services } from './services';
import { openDeviceDatabase } from './sqlite/connect';

export function phoneServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    newId: randomUUID,
    billing: storeBilling(),
    reminders: localNotifications(),
    files: phoneFiles,
  };
}
