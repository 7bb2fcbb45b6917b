import { pino } from 'pino';
import { LIMITS } from '@contract/limits';
import { aCaller, anAddress, anOwner, aShare, askForCode, callerWith, fillUpRow } from '@test/caller';
import { type RealServer, startRealServer } from '@test/realServer';
import { codeIn } from '../../../dev/server/devApp';
import { sweepExpired } from '../sweep';

const logged: string[] = [];
let server: RealServer;
beforeAll(
  async () => void (server = await startRealServer({ logger: pino({}, { write: (line) => logged.push(line) }) })),
);
afterEach(() => server.pool.query('DELETE FROM rate_limits'));
afterAll(() => server.stop());

async function statusOfCodeRequest(email: string) {
  return (await callerWith(server).http.post('/auth/request', { email })).status;
}

it('mails an address one code a minute', async () => {
  const email = anAddress();

  expect([await statusOfCodeRequest(email), await statusOfCodeRequest(email)]).toEqual([202, 429]);
});

it('takes 30 code requests an hour from one IP address', async () => {
  for (let count = 0; count < 30; count++) await statusOfCodeRequest(anAddress());

  expect(await statusOfCodeRequest(anAddress())).toBe(429);
});

it('refuses a code after its ten minutes', async () => {
  const sent = await askForCode(server);
  await server.pool.query(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);

  expect((await callerWith(server).http.post('/auth/verify', sent)).status).toBe(400);
});

it('lets a session lapse after 90 idle days', async () => {
  const caller = await aCaller(server);
  await server.pool.query(`UPDATE sessions SET last_used_at = now() - interval '91 days'`);

  expect((await caller.pull()).status).toBe(401);
});

it('sweeps lapsed sessions away and keeps live ones', async () => {
  await server.pool.query(`UPDATE sessions SET last_used_at = now() - interval '91 days'`);
  await aCaller(server);

  await sweepExpired(server.pool);

  expect((await server.pool.query('SELECT FROM sessions')).rowCount).toBe(1);
});

it('refuses a push over 1 MB', async () => {
  const { owner, vehicleId } = await anOwner(server);

  expect((await owner.push(vehicleId, [{ id: vehicleId, padding: 'x'.repeat(LIMITS.pushBytes) }])).status).toBe(413);
});

it('logs no code, token, address or row', async () => {
  const { owner, vehicleId } = await anOwner(server);
  await owner.push(vehicleId, [fillUpRow(vehicleId, { notes: 'private note' })]);

  expect(logged.join()).toContain('/sync/push');
  expect(logged.join()).not.toMatch(
    new RegExp([owner.token, owner.account.email, `\\b${codeIn(server.mails.at(-1))}\\b`, 'private note'].join('|')),
  );
});

it('mails an invitation whose headers hold nothing that a user wrote', async () => {
  const email = anAddress();

  await (await aShare(server)).invite(email);

  expect(server.mails.at(-1)).toMatchObject({ to: email, subject: 'You are invited to a vehicle in Brimlog' });
  expect(server.mails.at(-1)?.text).toContain('Owner has invited you to help keep the log of "Civic"');
});

it('lets an invitation lapse after 7 days', async () => {
  const { vehicleId, anInvitee } = await aShare(server);
  const invitee = await anInvitee();
  await server.pool.query(`UPDATE participants SET invited_until = invited_until - interval '7 days'`);

  expect((await invitee.http.post(`/shares/${vehicleId}/accept`)).status).toBe(404);
});
