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
import { type Entitlement, isPaidNow } from '@/domain/tier/entitlement';
import type { Billing } from '@/services/billing/billing';
import { planQuery } from './queries';
import { type RunningApp, useApp } from './useApp';
import { useForeground } from './useForeground';

const STORE_PATIENCE_MS = 5000;

/** The cached entitlement, which holds until its expiry whether or not the store can be reached. */
export function usePlan() {
  return useSuspenseQuery(planQuery(useApp().database)).data;
}

async function saveEntitlement(database: Database, queryClient: QueryClient, entitlement: Entitlement) {
  await database.write((sql) => writeEntitlement(sql, entitlement));
  await queryClient.refetchQueries(planQuery(database));
}

function storeCheckQuery({ billing, database }: RunningApp) {
  return queryOptions({
    queryKey: ['storeCheck'],
    async queryFn({ client }) {
      const entitlement = await billing?.getStatus().catch(() => null);
      if (entitlement) await saveEntitlement(database, client, entitlement);
      // With no word from the store, the cached entitlement may still have run out.
      else await client.refetchQueries(planQuery(database));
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
  useForeground(useQuery(storeCheckQuery(app)).refetch);
}

/** Just after launch the cache may not know of a renewal yet, so a "no" waits for the store's first answer. */
export function useConfirmPaid(): () => Promise<boolean> {
  const app = useApp();
  const queryClient = useQueryClient();
  return async () => {
    const patience = new Promise((resolve) => setTimeout(resolve, STORE_PATIENCE_MS));
    await Promise.race([queryClient.ensureQueryData(storeCheckQuery(app)), patience]);
    return (await queryClient.ensureQueryData(planQuery(app.database))).isPaid;
  };
}

export function useStorePrice(billing: Billing) {
  return useQuery({ queryKey: ['storePrice'], queryFn: () => billing.getPrice() });
}

export function usePurchase(billing: Billing) {
  const { database } = useApp();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(action: 'buy' | 'restore') {
      const result = await billing[action]();
      if (typeof result === 'string') return result;
      await saveEntitlement(database, queryClient, result);
      return isPaidNow(result) ? 'paid' : 'nothingToRestore';
    },
  });
}
