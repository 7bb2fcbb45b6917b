import { randomUUID } from 'node:crypto';
import { HttpError } from '@contract/httpError';
import { LIMITS } from '@contract/limits';
import { anonymised } from '@contract/merge';
import { backupNameSchema, codeRequestSchema, type Session, verificationSchema } from '@contract/wire';
import { accountOf, type FakeRequest, type FakeRoute, keepRows, roleOn } from './state';

/** The fake server mails nothing, and takes this code for every address. */
export const FAKE_CODE = '12345678';

function request({ state, text }: FakeRequest) {
  const requestId = randomUUID();
  state.codes.set(requestId, { ...codeRequestSchema.parse(JSON.parse(text)), attempts: 0 });
  return { requestId };
}

function verify({ state, text }: FakeRequest): Session {
  const { requestId, code, displayName } = verificationSchema.parse(JSON.parse(text));
  const sent = state.codes.get(requestId);
  if (!sent || ++sent.attempts > LIMITS.codeAttempts || code !== FAKE_CODE) throw new HttpError(400, 'Wrong code.');
  state.codes.delete(requestId);

  const account = state.accounts.find(({ email }) => email === sent.email) ?? {
    id: randomUUID(),
    email: sent.email,
    displayName: '',
  };
  if (!state.accounts.includes(account)) state.accounts.push(account);
  if (displayName) account.displayName = displayName;
  const token = randomUUID();
  state.sessions.set(token, account);
  return { token, account };
}

function removeAccount(call: FakeRequest) {
  const { state } = call;
  const account = accountOf(call);
  state.accounts = state.accounts.filter((other) => other !== account);
  for (const vehicle of state.vehicles.values()) {
    if (roleOn(vehicle, account) === 'owner') {
      vehicle.rows.clear();
      for (const participant of vehicle.participants) participant.status = 'removed';
    }
    keepRows(
      vehicle,
      anonymised(
        [...vehicle.rows.values()].filter(({ createdBy }) => createdBy === account.id),
        vehicle.revision,
      ),
    );
    vehicle.participants = vehicle.participants.filter(({ email }) => email !== account.email);
  }
}

function backupKey(call: FakeRequest): string {
  return `${accountOf(call).id}/${backupNameSchema.parse(call.path[0])}`;
}

function putBackup(call: FakeRequest) {
  const { backups } = call.state;
  const others = [...backups.keys()].filter((key) => key.startsWith(accountOf(call).id) && key !== backupKey(call));
  if (others.length >= LIMITS.cloudBackups) throw new HttpError(409, 'Too many backups.');
  backups.set(backupKey(call), call.text);
}

function getBackup(call: FakeRequest) {
  const archive = call.state.backups.get(backupKey(call));
  if (!archive) throw new HttpError(404, 'No such backup.');
  return archive;
}

export const ACCOUNT_ROUTES: FakeRoute[] = [
  [/^POST \/auth\/request$/, request],
  [/^POST \/auth\/verify$/, verify],
  [/^POST \/auth\/sign-out$/, (call) => accountOf(call) && call.state.sessions.delete(call.token)],
  [/^DELETE \/account$/, removeAccount],
  [/^PUT \/backup\/(.+)$/, putBackup],
  [/^GET \/backup\/(.+)$/, getBackup],
];
