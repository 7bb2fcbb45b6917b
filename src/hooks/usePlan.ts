import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  useSuspenseQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Database } from '@/db/database';
import { writeEntitlement } from '@/db/entitlements';
import { clamp } from '@/domain/numbers/arithmetic';
import { type Entitlement, isPaidNow } from '@/domain/tier/entitlement';
import { DAY_MS } from '@/domain/time/calendar';
import { refreshAccountTier } from '@/services/billing/accountTier';
import type { Billing } from '@/services/billing/billing';
import { planQuery } from './queries';
import { type RunningApp, useApp } from './useApp';
import { useForeground } from './useForeground';

const PATIENCE_MS = 5000;

/** The cached entitlement, which holds until its expiry whether or not the store can be reached. */
export function usePlan() {
  return useSuspenseQuery(planQuery(useApp().database)).data;
}

async function saveEntitlement(database: Database, queryClient: QueryClient, entitlement: Entitlement) {
  await database.write((sql) => writeEntitlement(sql, 'store', entitlement));
  await queryClient.refetchQueries(planQuery(database));
}

/** Asks the store, then the account's server. Either may be out of reach, which leaves its cached answer in place. */
export function tierCheckQuery(app: RunningApp) {
  return queryOptions({
    queryKey: ['tierCheck'],
    async queryFn({ client }) {
      const entitlement = await app.billing?.getStatus().catch(() => null);
      if (entitlement) await saveEntitlement(app.database, client, entitlement);
      await refreshAccountTier(app).catch(() => undefined);
      await client.refetchQueries(planQuery(app.database));
      return null;
    },
  });
}

/** Keeps the cached entitlement in step with the store, from launch on. */
export function useStoreUpdates(): void {
  const app = useApp();
  const queryClient = useQueryClient();
  useEffect(
    () => app.billing?.listen((entitlement) => saveEntitlement(app.database, queryClient, entitlement)),
    [app, queryClient],
  );
  const { isPaid, expiresAt } = usePlan();
  // Asking again just after the expiry finds the renewal, or else the lapse.
  const refetchInterval = () => (isPaid && expiresAt ? clamp(expiresAt - Date.now(), PATIENCE_MS, DAY_MS) : false);
  useForeground(useQuery({ ...tierCheckQuery(app), refetchInterval }).refetch);
}

/** Just after launch the cache may not know of a renewal yet, so a "no" waits for the first check. */
export function useConfirmPaid(): () => Promise<boolean> {
  const app = useApp();
  const queryClient = useQueryClient();
  return async () => {
    const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
    await Promise.race([queryClient.ensureQueryData(tierCheckQuery(app)), patience]);
    return (await queryClient.ensureQueryData(planQuery(app.database))).isPaid;
  };
}

export function useStorePrice(billing: Billing) {
  return useQuery({ queryKey: ['storePrice'], queryFn: () => billing.getPrice() });
}

export function usePurchase(billing: Billing) {
  const app = useApp();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(action: 'buy' | 'restore') {
      const result = await billing[action]();
      if (typeof result === 'string') return result;
      await saveEntitlement(app.database, queryClient, result);
      refreshAccountTier(app).catch(() => undefined);
      return isPaidNow(result) ? 'paid' : 'nothingToRestore';
    },
  });
}
