import { z } from 'zod';

export const APP_ID = 'app.brimlog';

/** The yearly subscription, under the same id in both stores. */
export const PRODUCT_ID = 'app.brimlog.plus.yearly';

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  token: z
    .string()
    .max(20_000)
    .regex(/^[\x21-\x7e]+$/),
});

/** Without a receipt, it asks for the tier that the account already has. */
export const tierRequestSchema = z.union([receiptSchema, z.strictObject({}).transform(() => null)]);

export const tierSchema = z.object({ tier: z.enum(['free', 'paid']), expiresAt: z.int().nullable() });

export type Receipt = z.infer<typeof receiptSchema>;
export type AccountTier = z.infer<typeof tierSchema>;

export function tierUntil(expiries: number[]): AccountTier {
  const expiresAt = Math.max(...expiries);
  return expiresAt > Date.now() ? { tier: 'paid', expiresAt } : { tier: 'free', expiresAt: null };
}
