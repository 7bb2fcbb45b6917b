import { type Entitlement, freeEntitlement, paidUntil } from '@/domain/tier/entitlement';
import { DAY_MS } from '@/domain/time/calendar';
import type { Billing, SaveEntitlement } from '@/services/billing/billing';
import type { Receipt } from '@contract/store';

export type Plan = 'free' | 'paid' | 'lapsed';

export function entitlementFor(plan: Plan): Entitlement {
  if (plan === 'free') return freeEntitlement();
  return paidUntil(Date.now() + (plan === 'paid' ? 365 : -1) * DAY_MS);
}

export function fakeReceipt(plan: Plan, purchaseId: string): Receipt {
  return { store: 'google', token: `${purchaseId}:${plan}` };
}

interface Memory {
  purchaseId: string | Promise<string>;
  onChange?: (plan: Plan) => unknown;
}

/** A store in which buying always works. */
export function fakeBilling(
  initial: Plan | Promise<Plan>,
  { purchaseId, onChange }: Memory = { purchaseId: 'purchase' },
) {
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
    getReceipt: async () => ((await plan) === 'free' ? null : fakeReceipt(await plan, await purchaseId)),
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
