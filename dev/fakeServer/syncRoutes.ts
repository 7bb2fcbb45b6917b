import { LIMITS } from '@contract/limits';
import { mergePush, requirePushRight, tombstonesFor } from '@contract/merge';
import { participantsSeenBy } from '@contract/sharing';
import { type Participant, type PullResponse, type PushResponse, pushSchema, sinceSchema } from '@contract/wire';
import { openInvitation } from './shareRoutes';
import { accountOf, type FakeRequest, type FakeRoute, type FakeVehicle, keepRows, roleOn } from './state';

function push(call: FakeRequest): PushResponse {
  const account = accountOf(call);
  const sent = pushSchema.parse(JSON.parse(call.text));
  const { vehicleId: id, owned } = sent;
  const owner: Participant = { ...account, accountId: account.id, role: 'owner', status: 'accepted' };
  const vehicle: FakeVehicle = call.state.vehicles.get(id) ?? {
    id,
    participants: owned ? [owner] : [],
    revision: 0,
    rows: new Map(),
  };
  const role = roleOn(vehicle, account);
  requirePushRight(role, owned);
  call.state.vehicles.set(id, vehicle);

  const live = () => [...vehicle.rows.values()].filter(({ deleted }) => !deleted);
  const isShared = vehicle.participants.filter(({ status }) => status !== 'removed').length > 1;
  const involvesOthers = isShared || live().some(({ createdBy }) => createdBy !== account.id);
  const merged = mergePush(sent, {
    role,
    involvesOthers,
    accountId: account.id,
    revision: vehicle.revision,
    stored: [...vehicle.rows.values()],
  });
  keepRows(vehicle, merged.accepted);
  if (merged.deletesVehicle) keepRows(vehicle, tombstonesFor(live(), vehicle.revision));
  return { serverTime: call.now, results: merged.results };
}

function pull(call: FakeRequest): PullResponse {
  const { state } = call;
  const account = accountOf(call);
  const vehicles = [...state.vehicles.values()].flatMap((vehicle) => {
    const role = roleOn(vehicle, account);
    return role
      ? [
          {
            id: vehicle.id,
            role,
            revision: vehicle.revision,
            participants: participantsSeenBy(role, vehicle.participants),
          },
        ]
      : [];
  });

  const rows = sinceSchema.parse(call.query.since).flatMap(({ vehicleId, revision }) => {
    const vehicle = state.vehicles.get(vehicleId);
    if (!vehicle || (roleOn(vehicle, account) ?? 'removed') === 'removed') return [];
    return [...vehicle.rows.values()].filter((row) => row.revision > revision).sort((a, b) => a.revision - b.revision);
  });
  const invitations = [...state.vehicles.values()].flatMap((vehicle) => openInvitation(vehicle, account) ?? []);
  return { serverTime: call.now, vehicles, invitations, rows: rows.slice(0, LIMITS.pullRows) };
}

export const SYNC_ROUTES: FakeRoute[] = [
  [/^POST \/sync\/push$/, push],
  [/^GET \/sync\/pull$/, pull],
];
