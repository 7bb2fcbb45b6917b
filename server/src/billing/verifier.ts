import type { Receipt } from '@contract/store';

export interface PurchaseStatus {
  /** 0 once it has been refunded or has otherwise ended. */
  expiresAt: number;
  /** The earlier purchase that this one takes the place of. */
  replaces?: string;
}

/** One store. Each call gives null for what is forged or for another product, and rejects if the store is down. */
export interface StoreVerifier {
  /** The id that a subscription keeps through all its renewals. */
  identify(token: string): Promise<string | null>;
  statusOf(purchaseId: string): Promise<PurchaseStatus | null>;
}

export type ReceiptVerifier = Partial<Record<Receipt['store'], StoreVerifier>>;

export const STORE_TIMEOUT_MS = 5000;
