import { openDatabaseAsync } from 'expo-sqlite';
import { type Database, openDatabase } from '@/db/database';

// Each page read or written is a call to the file system, which in a browser costs more than the bytes do.
const TUNING = `
  PRAGMA page_size = 32768;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
`;

export async function openDeviceDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync('brimlog.db');
  await connection.execAsync(TUNING);
  return openDatabase({
    query: (statement, parameters = []) => connection.getAllAsync(statement, parameters),
    script: (statements) => connection.execAsync(statements),
  });
}
