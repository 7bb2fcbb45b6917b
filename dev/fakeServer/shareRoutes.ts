import { randomUUID } from 'node:crypto';
import { HttpError } from '@contract/httpError';
import { hasJoined, requireOwner, requirePaid, requireRoomFor } from '@contract/sharing';
import { type AccountTier, tierRequestSchema, tierUntil } from '@contract/store';
import { type Account, type Invitation, inviteSchema, type Participant } from '@contract/wire';
import { accountOf, type FakeRequest, type FakeRoute, type FakeState, type FakeVehicle, roleOn } from './state';

function tierIn({ purchases }: FakeState, id: string | null | undefined): AccountTier {
  return tierUntil(
    [...purchases.values()].filter(({ accountId }) => accountId === id).map(({ expiresAt }) => expiresAt),
  );
}

async function verifyReceipt(call: FakeRequest): Promise<AccountTier> {
  const { store, purchases } = call.state;
  const accountId = accountOf(call).id;
  const receipt = tierRequestSchema.parse(JSON.parse(call.text));
  if (receipt) {
    const id = await store.identify(receipt.token);
    if (!id) throw new HttpError(400, 'Not a purchase.');
    if ((purchases.get(id)?.accountId ?? accountId) !== accountId) throw new HttpError(409, 'Already claimed.');
    purchases.set(id, { accountId, expiresAt: (await store.statusOf(id))?.expiresAt ?? 0 });
  }
  return tierIn(call.state, accountId);
}

export function openInvitation({ id, rows, participants }: FakeVehicle, account: Account): Invitation | null {
  const row = rows.get(id);
  const { role, status } = participants.find(({ email }) => email === account.email) ?? {};
  if (status !== 'invited' || !role || role === 'owner' || row?.kind !== 'vehicle' || !row.data) return null;
  return { vehicleId: id, vehicleName: row.data.name, ownerName: participants[0]?.displayName ?? '', role };
}

function ownedParticipants(call: FakeRequest, vehicleId = ''): Participant[] {
  const vehicle = call.state.vehicles.get(vehicleId);
  requireOwner(roleOn(vehicle, accountOf(call)));
  return vehicle?.participants ?? [];
}

function invite(call: FakeRequest) {
  const { vehicleId, email, role } = inviteSchema.parse(JSON.parse(call.text));
  const participants = ownedParticipants(call, vehicleId);
  if (!hasJoined(email, participants)) requirePaid(tierIn(call.state, accountOf(call).id));
  requireRoomFor(email, participants);

  const known = participants.find((participant) => participant.email === email);
  if (known) Object.assign(known, { role, status: known.status === 'accepted' ? 'accepted' : 'invited' });
  else participants.push({ id: randomUUID(), accountId: null, displayName: '', email, role, status: 'invited' });
}

function ownPlace(call: FakeRequest) {
  const account = accountOf(call);
  const vehicle = call.state.vehicles.get(call.path[0] ?? '');
  const participant = vehicle?.participants.find(({ email, role }) => email === account.email && role !== 'owner');
  if (!vehicle || !participant) throw new HttpError(404, 'Not part of that share.');
  return { account, vehicle, participant };
}

function accept(call: FakeRequest) {
  const { account, vehicle, participant } = ownPlace(call);
  if (!openInvitation(vehicle, account)) throw new HttpError(404, 'No open invitation.');
  requirePaid(tierIn(call.state, vehicle.participants[0]?.accountId));
  Object.assign(participant, { status: 'accepted', accountId: account.id, displayName: account.displayName });
}

function leave(call: FakeRequest) {
  ownPlace(call).participant.status = 'removed';
}

function remove(call: FakeRequest) {
  const [vehicleId, participantId] = call.path;
  const participant = ownedParticipants(call, vehicleId).find(
    ({ id, role }) => id === participantId && role !== 'owner',
  );
  if (participant) participant.status = 'removed';
}

export const SHARE_ROUTES: FakeRoute[] = [
  [/^POST \/billing\/verify$/, verifyReceipt],
  [/^POST \/shares$/, invite],
  [/^POST \/shares\/(.+)\/accept$/, accept],
  [/^POST \/shares\/(.+)\/leave$/, leave],
  [/^DELETE \/shares\/(.+)\/participants\/(.+)$/, remove],
];
