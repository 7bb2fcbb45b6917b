import { openDatabase, type Sql } from '@/db/database';
import type { Services } from '@/services/services';
import { demoGarage, type GarageSize, largeGarage } from './demo/demoGarage';
import { seedEmptyLog } from './demo/seed';

function browserTools(sql: Sql, { newId }: Services) {
  return {
    seedDemo: async () => seedEmptyLog(await openDatabase(sql), demoGarage(newId)),
    seedLarge: async (size: GarageSize) => seedEmptyLog(await openDatabase(sql), largeGarage(size, newId)),

    /** How long SQLite alone takes to hand over every fill-up, in milliseconds. */
    async timeBareRead() {
      const start = performance.now();
      await sql.query(`SELECT * FROM log_rows WHERE kind = 'fillUp'`);
      return performance.now() - start;
    },
  };
}

declare global {
  var brimlogDev: ReturnType<typeof browserTools>;
}

/** Puts `brimlogDev` in the browser's console, where the benchmark and the browser tests also find it. */
export function withBrowserTools(services: Services): Services {
  return {
    ...services,
    async connectToDatabase(onBlocked) {
      const sql = await services.connectToDatabase(onBlocked);
      globalThis.brimlogDev = browserTools(sql, services);
      return sql;
    },
  };
}
