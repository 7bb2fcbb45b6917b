import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/db/database';

export async function connectToSqlite(): Promise<Sql> {
  const connection = await openDatabaseAsync('brimlog.db');
  return {
    query: (statement, parameters = []) => connection.getAllAsync(statement, parameters),
    script: (statements) => connection.execAsync(statements),
  };
}
