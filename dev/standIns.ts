import { openDatabase } from '@/db/database';
import type { Services } from '@/services/services';
import { demoGarage } from './demo/demoGarage';
import { seedEmptyLog } from './demo/seed';

/** The real services, with only what a development machine lacks replaced. */
export function withStandIns(real: Services): Services {
  return {
    ...real,
    async connectToDatabase(onBlocked) {
      const sql = await real.connectToDatabase(onBlocked);
      if (process.env.EXPO_PUBLIC_DEMO) await seedEmptyLog(await openDatabase(sql), demoGarage(real.newId));
      return sql;
    },
  };
}
