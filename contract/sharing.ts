import { HttpError } from './httpError';
import { LIMITS } from './limits';
import type { Role } from './roles';
import type { AccountTier } from './store';
import type { Participant } from './wire';

/** The owner sees everyone, with addresses. Members see the names of those who have joined, and past members nothing. */
export function participantsSeenBy(role: Role, participants: Participant[]): Participant[] {
  if (role === 'owner') return participants;
  if (role === 'removed') return [];
  return participants
    .filter(({ accountId }) => accountId !== null)
    .map((participant) => ({ ...participant, email: null }));
}

export function requireOwner(role: Role | null): void {
  if (role !== 'owner') throw new HttpError(403, 'Only the owner manages a vehicle’s people.');
}

export function requirePaid({ tier }: AccountTier): void {
  if (tier !== 'paid') throw new HttpError(402, 'Sharing needs the owner’s subscription.');
}

export function hasJoined(email: string, participants: Participant[]): boolean {
  return participants.some((other) => other.email === email && other.status === 'accepted');
}

export function requireRoomFor(email: string, participants: Participant[]): void {
  const others = participants.filter(
    (other) => other.role !== 'owner' && other.status !== 'removed' && other.email !== email,
  );
  if (others.length >= LIMITS.participants)
    throw new HttpError(409, `A vehicle is shared with at most ${LIMITS.participants} people.`);
  if (participants.some((other) => other.role === 'owner' && other.email === email))
    throw new HttpError(422, 'The owner needs no invitation.');
}
