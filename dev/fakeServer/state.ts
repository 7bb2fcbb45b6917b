import { HttpError } from '@contract/httpError';
import type { Role } from '@contract/roles';
import type { Account, Participant, ServedRow } from '@contract/wire';
import { fakeStoreVerifier } from '@test/fakeStoreVerifier';

export interface FakeVehicle {
  id: string;
  revision: number;
  rows: Map<string, ServedRow>;
  /** The owner first. */
  participants: Participant[];
}

export function emptyState() {
  return {
    accounts: [] as Account[],
    codes: new Map<string, { email: string; attempts: number }>(),
    sessions: new Map<string, Account>(),
    vehicles: new Map<string, FakeVehicle>(),
    store: fakeStoreVerifier(),
    purchases: new Map<string, { accountId: string; expiresAt: number }>(),
    backups: new Map<string, string>(),
  };
}

export type FakeState = ReturnType<typeof emptyState>;

export interface FakeRequest {
  state: FakeState;
  token: string;
  /** The parts of the path that the route's pattern captured. */
  path: string[];
  query: Record<string, unknown>;
  text: string;
  now: number;
}

export type FakeRoute = [pattern: RegExp, answer: (request: FakeRequest) => unknown];

export function accountOf({ state, token }: FakeRequest): Account {
  const account = state.sessions.get(token);
  if (!account || !state.accounts.includes(account)) throw new HttpError(401, 'Sign in again.');
  return account;
}

export function roleOn(vehicle: FakeVehicle | undefined, account: Account): Role | null {
  const participant = vehicle?.participants.find(({ accountId }) => accountId === account.id);
  if (!participant) return null;
  return participant.status === 'accepted' ? participant.role : 'removed';
}

export function keepRows(vehicle: FakeVehicle, rows: ServedRow[]): void {
  for (const row of rows) {
    vehicle.rows.set(row.id, row);
    vehicle.revision = Math.max(vehicle.revision, row.revision);
  }
}
