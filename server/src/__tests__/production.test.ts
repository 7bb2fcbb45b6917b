import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { askForCode, callerWith } from '@test/caller';
import { buildServer, startServerProcess } from '@test/serverProcess';
import { scratchDatabase } from '../../../dev/server/database';
import { readConfig } from '../config';

const received: string[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, _session, done) =>
    void text(stream)
      .then((mail) => received.push(mail))
      .then(() => done()),
});
let database: Awaited<ReturnType<typeof scratchDatabase>>;

function start() {
  return startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
  });
}

beforeAll(async () => {
  buildServer();
  smtp.listen(0, '127.0.0.1');
  database = await scratchDatabase();
});

afterAll(async () => {
  smtp.close();
  await database.drop();
});

it('signs in over SMTP, through two processes that start together on an empty database', async () => {
  const [first, second] = await Promise.all([start(), start()]);

  const sent = await askForCode({
    ...first,
    codeFor: async () => /Your code is (\d+)/.exec(received.join())?.[1] ?? '',
  });
  const { status } = await callerWith(second).http.post('/auth/verify', sent);
  await Promise.all([first.stop(), second.stop()]);

  expect(status).toBe(200);
});

it('reports its health', async () => {
  const server = await start();

  const { status } = await callerWith(server).http.get('/health').finally(server.stop);

  expect(status).toBe(200);
});

it('exits cleanly on SIGTERM with a connection still open', async () => {
  const server = await start();
  await callerWith(server).http.get('/health');

  expect(await server.stop()).toBe(0);
});

it('names a missing setting', () => {
  expect(() => readConfig({ DATABASE_URL: database.url })).toThrow(/SMTP_URL/);
});
