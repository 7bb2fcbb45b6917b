import { anOwner, aShare, askForCode, callerWith, fillUpRow } from '@test/caller';
import { type RealServer, startRealServer } from '@test/realServer';
import { transaction } from '../postgres';

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(() => server.stop());

it('never hides a row from a pull while pushes overlap', async () => {
  const { owner, vehicleId } = await anOwner(server);
  const seen = new Set<string>();
  let cursor = 1;
  let isWriting = true;

  async function write() {
    for (let count = 0; count < 25; count++) await owner.push(vehicleId, [fillUpRow(vehicleId)]);
  }
  async function readOn() {
    for (const row of (await owner.pull(vehicleId, cursor)).data.rows) {
      seen.add(row.id);
      cursor = row.revision;
    }
  }

  void Promise.all(Array.from({ length: 8 }, write)).finally(() => (isWriting = false));
  while (isWriting) await readOn();
  await readOn();

  expect(seen.size).toBe(200);
});

it('gives parallel guesses five tries in all', async () => {
  const { requestId } = await askForCode(server);

  await Promise.all(
    Array.from({ length: 60 }, () => callerWith(server).http.post('/auth/verify', { requestId, code: 'wrong' })),
  );

  expect((await server.pool.query('SELECT attempts FROM sign_in_codes WHERE id = $1', [requestId])).rows).toEqual([
    { attempts: 5 },
  ]);
});

it('refuses an editor’s push that was waiting on the lock while they were removed', async () => {
  const { vehicleId, aMember } = await aShare(server);
  const editor = await aMember();
  const waitingForLock = `SELECT FROM pg_stat_activity WHERE wait_event_type = 'Lock' AND datname = current_database()`;

  const { push } = await transaction(server.pool, async (removal) => {
    await removal.query('SELECT FROM vehicles WHERE id = $1 FOR UPDATE', [vehicleId]);
    const waiting = editor.push(vehicleId, [fillUpRow(vehicleId)], false);
    while ((await server.pool.query(waitingForLock)).rowCount === 0);
    await removal.query(`UPDATE participants SET status = 'removed' WHERE vehicle_id = $1`, [vehicleId]);
    return { push: waiting };
  });

  expect((await push).status).toBe(403);
});
