import type { Entitlement } from '@/domain/tier/entitlement';
import type { Receipt } from '@contract/store';

export type BuyResult = Entitlement | 'pending' | 'cancelled';
export type SaveEntitlement = (entitlement: Entitlement) => Promise<void>;

/** An app store. Each call rejects with a `Refusal` when the store cannot be reached or the payment fails. */
export interface Billing {
  /** Hands every purchase to `save` before telling the store that it was delivered. Gives back a way to stop. */
  listen(save: SaveEntitlement): () => void;
  /** Asks quietly, without ever raising the store's sign-in. */
  getStatus(): Promise<Entitlement>;
  /** The yearly price in the store's own words. */
  getPrice(): Promise<string>;
  /** Proof of the subscription for our server, or null without one. */
  getReceipt(): Promise<Receipt | null>;
  buy(): Promise<BuyResult>;
  restore(): Promise<BuyResult>;
  manage(): Promise<void>;
}
