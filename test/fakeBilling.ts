import { type Entitlement, freeEntitlement, paidUntil } from '@/domain/tier/entitlement';
import { DAY_MS } from '@/domain/time/calendar';
import type { Billing, SaveEntitlement } from '@/services/billing/billing';

export type Plan = 'free' | 'paid' | 'lapsed';

export function entitlementFor(plan: Plan): Entitlement {
  if (plan === 'free') return freeEntitlement();
  return paidUntil(Date.now() + (plan === 'paid' ? 365 : -1) * DAY_MS);
}

/** A store in which buying always works. */
export function fakeBilling(initial: Plan | Promise<Plan>, onChange?: (plan: Plan) => unknown) {
  let plan = initial;
  let save: SaveEntitlement | undefined;
  const getStatus = async () => entitlementFor(await plan);

  async function changeTo(next: Plan) {
    plan = next;
    await onChange?.(next);
    await save?.(entitlementFor(next));
  }

  const billing: Billing = {
    getStatus,
    getPrice: async () => '$11.99',
    buy: () => changeTo('paid').then(getStatus),
    restore: getStatus,
    // A real store's subscription page is where people cancel, so this one ends the subscription on the spot.
    manage: () => changeTo('lapsed'),
    listen(saveEntitlement) {
      save = saveEntitlement;
      return () => (save = undefined);
    },
  };
  return { ...billing, changeTo };
}
