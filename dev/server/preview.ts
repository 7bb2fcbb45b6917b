import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import type { Mail } from '../../server/src/mailer';
import { scratchDatabase } from './database';
import { codeIn, createDevApp } from './devApp';
import { serveWebBuild } from './webApp';

const WEB_BUILD = path.join(__dirname, '../dist');

/** For the browser tests and the benchmark: the web build and the real server, on a database that goes with them. */
async function servePreview() {
  const database = await scratchDatabase();
  const inbox = new Map<string, Mail>();
  const { app, pool } = await createDevApp(database.url, (mail) => inbox.set(mail.to, mail));

  const server = express()
    .use('/api', app)
    .get('/inbox/:email', async (request, response) => {
      // Tests sign in far more often than a person may.
      await pool.query('DELETE FROM rate_limits');
      response.send(codeIn(inbox.get(request.params.email)));
    })
    .use(serveWebBuild(WEB_BUILD))
    .listen(8090, 'localhost');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  server.close().closeAllConnections();
  await pool.end();
  await database.drop();
}

void servePreview();
