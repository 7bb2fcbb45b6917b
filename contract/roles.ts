export const ROLES = ['owner', 'editor', 'viewer', 'removed'] as const;

/** What an account is to a vehicle. `removed` is a share that has ended. */
export type Role = (typeof ROLES)[number];
