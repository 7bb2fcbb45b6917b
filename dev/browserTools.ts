import type { Database } from '@/db/database';
import type { Position } from '@/domain/geo/position';
import type { Services } from '@/services/services';
import { createStationFinder } from '@/services/stations/stationFinder';
import { demoGarage, type GarageSize, largeGarage } from './demo/demoGarage';
import { seedEmptyLog } from './demo/seed';

function browserTools(database: Database, { newId }: Services) {
  return {
    seedDemo: () => seedEmptyLog(database, demoGarage(newId)),
    seedLarge: (size: GarageSize) => seedEmptyLog(database, largeGarage(size, newId)),

    /** How long each search takes through a new finder, the first one with fetching and parsing the dataset. */
    async timeStationSearches(url: string, positions: Position[]) {
      const finder = createStationFinder(async () => (await fetch(url)).text());
      const times: number[] = [];
      for (const position of positions) {
        const start = performance.now();
        await finder.near(position, []);
        times.push(performance.now() - start);
      }
      return times;
    },

    /** How long SQLite alone takes to hand over every fill-up, in milliseconds. */
    async timeBareRead() {
      const start = performance.now();
      await database.read((sql) => sql.query(`SELECT * FROM log_rows WHERE kind = 'fillUp'`));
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
    async openDatabase(onBlocked) {
      const database = await services.openDatabase(onBlocked);
      globalThis.brimlogDev = browserTools(database, services);
      return database;
    },
  };
}
