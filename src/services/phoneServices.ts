import { randomUUID } from 'expo-crypto';
import type { Services } from './services';
import { connectToSqlite } from './sqlite/connect';

export function phoneServices(): Services {
  return {
    connectToDatabase: connectToSqlite,
    newId: randomUUID,
  };
}
