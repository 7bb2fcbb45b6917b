import { randomUUID } from 'node:crypto';
import axios from 'axios';
import type { ServerAddress } from '@/api/client';
import type { FillUp } from '@/domain/log/entities';
import { fillUpSchema, type StampedRow, vehicleSchema } from '@contract/rows';
import { FORMAT_HEADER, type PullResponse, type PushResponse, type Session } from '@contract/wire';
import { aFillUp, aVehicle } from './builders';
import { fakeReceipt, type Plan } from './fakeBilling';
import type { RealServer } from './realServer';

export type AnyServer = Pick<RealServer, 'codeFor'> & { address: ServerAddress };

/** Calls the API as the holder of a token would, giving every status back instead of throwing. */
export function callerWith({ address }: Pick<AnyServer, 'address'>, token = '') {
  const headers = { [FORMAT_HEADER.name]: FORMAT_HEADER.value, Authorization: `Bearer ${token}` };
  const http = axios.create({ ...address, headers, validateStatus: () => true });
  return {
    http,
    push: (vehicleId: string, rows: object[], owned = true) =>
      http.post<PushResponse>('/sync/push', { vehicleId, owned, rows }),
    pull: (vehicleId?: string, revision = 0) =>
      http.get<PullResponse>('/sync/pull', { params: { since: vehicleId && `${vehicleId}:${revision}` } }),
  };
}

export function anAddress(): string {
  return `${randomUUID()}@example.com`;
}

export async function askForCode(server: AnyServer, email = anAddress()) {
  const { data } = await callerWith(server).http.post<{ requestId: string }>('/auth/request', { email });
  return { requestId: data.requestId, code: await server.codeFor(email.toLowerCase()) };
}

export async function aCaller(server: AnyServer, { email = anAddress(), displayName = '' } = {}) {
  const { data } = await callerWith(server).http.post<Session>('/auth/verify', {
    ...(await askForCode(server, email)),
    displayName,
  });
  return { ...callerWith(server, data.token), ...data };
}

export type Caller = Awaited<ReturnType<typeof aCaller>>;

export function vehicleRow(id: string, updatedAt = 1): StampedRow {
  return {
    kind: 'vehicle',
    id,
    vehicleId: id,
    updatedAt,
    deleted: false,
    createdBy: null,
    data: vehicleSchema.parse(aVehicle()),
  };
}

export function fillUpRow(vehicleId: string, fields: Partial<FillUp> = {}, updatedAt = 1): StampedRow {
  const fillUp = aFillUp(fields);
  return {
    kind: 'fillUp',
    id: fillUp.id,
    vehicleId,
    updatedAt,
    deleted: false,
    createdBy: null,
    data: fillUpSchema.parse(fillUp),
  };
}

export function tombstoneOf(row: StampedRow): StampedRow {
  return { ...row, updatedAt: row.updatedAt + 1, deleted: true, data: null };
}

/** A new account with one vehicle on the server. */
export async function anOwner(server: AnyServer) {
  const owner = await aCaller(server, { displayName: 'Owner' });
  const vehicleId = randomUUID();
  await owner.push(vehicleId, [vehicleRow(vehicleId)]);
  return { owner, vehicleId };
}

/** A paying owner's vehicle, and ways to bring other people into its share. */
export async function aShare(server: AnyServer) {
  const { owner, vehicleId } = await anOwner(server);
  const subscribe = (plan: Plan) => owner.http.post('/billing/verify', fakeReceipt(plan, owner.account.id));
  const invite = (email: string, role = 'editor') => owner.http.post('/shares', { vehicleId, email, role });
  await subscribe('paid');

  async function anInvitee(role?: string) {
    const invitee = await aCaller(server, { displayName: 'Member' });
    await invite(invitee.account.email, role);
    return invitee;
  }

  async function aMember(role?: string) {
    const member = await anInvitee(role);
    await member.http.post(`/shares/${vehicleId}/accept`);
    return member;
  }

  async function remove({ account }: Caller) {
    const participant = (await owner.pull()).data.vehicles[0]?.participants.find(
      ({ email }) => email === account.email,
    );
    return owner.http.delete(`/shares/${vehicleId}/participants/${participant?.id}`);
  }

  return { owner, vehicleId, subscribe, invite, anInvitee, aMember, remove };
}

export type Share = Awaited<ReturnType<typeof aShare>>;
