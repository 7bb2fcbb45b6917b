export const ROLES = ['owner', 'editor', 'viewer', 'removed'] as const;

/** What an account is to a vehicle. `removed` is a share that has ended. */
export type Role = (typeof ROLES)[number];

export const INVITED_ROLES = ['editor', 'viewer'] as const;

/** Stands as the author of entries whose account has been deleted. */
export const FORMER_MEMBER = '00000000-0000-0000-0000-000000000000';
