import { spawn } from 'node:child_process';
import { once } from 'node:events';
import express from 'express';
import { ensureDatabase } from './server/database';
import { createDevApp } from './server/devApp';

const SERVER_PORT = 8082;

async function startServer() {
  const databaseUrl = String(process.env.DATABASE_URL ?? (await ensureDatabase('brimlog_dev')));
  const { app } = await createDevApp(databaseUrl, ({ to, text }) => console.log(`\nMail to ${to}:\n${text}\n`));
  await once(express().use('/api', app).listen(SERVER_PORT), 'listening');
  console.log(`The sync server is on port ${SERVER_PORT}. Its mail is printed here.`);
}

function explain(error: NodeJS.ErrnoException) {
  console.warn(`The sync server did not start (${error.message || error.code}). The app works without it.`);
  console.warn('Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host/database');
}

function startExpo() {
  const flags = process.argv.slice(2);
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', ...flags.filter((flag) => flag !== '--demo')],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_DEMO: flags.includes('--demo') ? '1' : '',
        EXPO_PUBLIC_DEV_SERVER_PORT: String(SERVER_PORT),
      },
    },
  );
  expo.on('exit', (code) => process.exit(code));
  process.on('SIGTERM', () => expo.kill());
}

void startServer().catch(explain).then(startExpo);
