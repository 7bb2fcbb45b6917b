import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/services/services';
import { fakeBilling, type Plan } from '@test/fakeBilling';
import { KeylessMap } from '@test/KeylessMap';
import { demoGarage } from './demo/demoGarage';
import { withMadeUpStations } from './demo/madeUpStations';
import { seedEmptyLog } from './demo/seed';

const IS_DEMO = Boolean(process.env.EXPO_PUBLIC_DEMO);
const FIRST_PLAN = IS_DEMO ? 'paid' : 'free';
const PLAN_KEY = 'dev.plan';

async function lasting<Value extends string>(key: string, first: Value): Promise<Value> {
  const value = ((await AsyncStorage.getItem(key)) ?? first) as Value;
  await AsyncStorage.setItem(key, value);
  return value;
}

function lastingFakeBilling({ newId }: Services) {
  return fakeBilling(lasting<Plan>(PLAN_KEY, FIRST_PLAN), {
    purchaseId: lasting('dev.purchase', newId()),
    onChange: (plan) => AsyncStorage.setItem(PLAN_KEY, plan),
  });
}

/** The real services, with only what a development machine lacks replaced. */
export function withStandIns(real: Services, serverHost: string): Services {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  return {
    ...real,
    // With no port, this is the preview build, which is served from the same origin as its server.
    server: real.server ?? { baseURL: port ? `http://${serverHost}:${port}/api` : '/api' },
    billing: lastingFakeBilling(real),
    stationFinder: withMadeUpStations(real.stationFinder),
    ClusterMap: real.ClusterMap ?? KeylessMap,
    async openDatabase(onBlocked) {
      const database = await real.openDatabase(onBlocked);
      if (IS_DEMO) await seedEmptyLog(database, demoGarage(real.newId));
      return database;
    },
  };
}
