export const PAID_FEATURES = [
  'vehicles',
  'sharing',
  'scanning',
  'analytics',
  'records',
  'appearance',
  'support',
] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

export interface Entitlement {
  tier: 'free' | 'paid';
  expiresAt: number | null;
  lastVerifiedAt: number;
}

export function freeEntitlement(): Entitlement {
  return { tier: 'free', expiresAt: null, lastVerifiedAt: Date.now() };
}

export function paidUntil(expiresAt: number): Entitlement {
  return { tier: 'paid', expiresAt, lastVerifiedAt: Date.now() };
}

export function isPaidNow({ tier, expiresAt }: Entitlement): boolean {
  return tier === 'paid' && (expiresAt ?? 0) > Date.now();
}
