import { QueryClient, type QueryFilters, queryOptions } from '@tanstack/react-query';
import { readAccount } from '@/db/account';
import type { Database } from '@/db/database';
import { readEntitlement } from '@/db/entitlements';
import { readLogbook, readVehicles } from '@/db/logRows/read';
import { readSettings } from '@/db/settings';
import type { Vehicle } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { defaultSettings } from '@/domain/settings/settings';
import { isPaidNow } from '@/domain/tier/entitlement';
import { DEVICE_REGION } from '@/i18n/region';
import type { Secrets } from '@/services/secrets/secrets';

/** The cache is over SQLite: it needs no network, and goes stale only when a write says so. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false, structuralSharing: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function settingsQuery(database: Database) {
  return queryOptions({
    queryKey: ['log', 'settings'],
    queryFn: async () => (await database.read(readSettings)) ?? defaultSettings(DEVICE_REGION),
  });
}

export function planQuery(database: Database) {
  return queryOptions({
    queryKey: ['plan'],
    async queryFn() {
      const entitlement = await database.read(readEntitlement);
      return { ...entitlement, isPaid: isPaidNow(entitlement) };
    },
  });
}

/** Matches every query of settings, vehicles and their logs. */
export const WHOLE_LOG = { queryKey: ['log'] };

export function garageQuery(database: Database) {
  return queryOptions({ queryKey: ['log', 'garage'], queryFn: () => database.read(readVehicles) });
}

export function logbookQuery(database: Database, vehicleId: string) {
  return queryOptions({
    queryKey: ['log', 'logbook', vehicleId],
    queryFn: () => database.read((sql) => readLogbook(sql, vehicleId)),
  });
}

export async function fetchLogbooks(
  queryClient: QueryClient,
  database: Database,
  vehicles: Vehicle[],
): Promise<Logbook[]> {
  const logbooks = await Promise.all(vehicles.map(({ id }) => queryClient.fetchQuery(logbookQuery(database, id))));
  return logbooks.filter((logbook) => logbook !== null);
}

/** The whole log, sparing the logbooks that are known not to have changed, since those are the slow ones to read. */
export function logWithChangesTo(vehicleIds: Set<string>): QueryFilters {
  return { ...WHOLE_LOG, predicate: ({ queryKey: [, name, id] }) => name !== 'logbook' || vehicleIds.has(String(id)) };
}

export function sessionQuery(database: Database, secrets: Secrets) {
  return queryOptions({
    queryKey: ['log', 'session'],
    async queryFn() {
      const account = await database.read(readAccount);
      return { account, isSignedIn: account !== null && (await secrets.readToken()) !== null };
    },
  });
}
