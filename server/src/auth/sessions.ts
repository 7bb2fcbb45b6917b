import { createHash, randomBytes } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { Pool } from 'pg';
import { HttpError } from '@contract/httpError';
import type { Account, Session } from '@contract/wire';

export const SESSION_LIFE = '90 days';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set for every route behind `requireSession`. */
    account: Account;
  }
}

function hashOf(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function tokenHashOf(request: Request): Buffer {
  return hashOf(request.get('Authorization')?.replace(/^Bearer /, '') ?? '');
}

/** Makes the account too, if the address is new. */
export async function startSession(pool: Pool, email: string, displayName = ''): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const {
    rows: [account],
  } = await pool.query<Account>(
    `WITH account AS (
       INSERT INTO accounts (email, display_name) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET display_name = coalesce(nullif($2, ''), accounts.display_name)
       RETURNING *
     ), session AS (INSERT INTO sessions (token_hash, account_id) SELECT $3, id FROM account)
     SELECT id, email, display_name AS "displayName" FROM account`,
    [email, displayName, hashOf(token)],
  );
  if (!account) throw new Error('The account was not stored.');
  return { token, account };
}

export async function endSession(pool: Pool, request: Request): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHashOf(request)]);
}

export function requireSession(pool: Pool): RequestHandler {
  return async (request, response, next) => {
    const tokenHash = tokenHashOf(request);
    const {
      rows: [session],
    } = await pool.query<Account & { isStale: boolean }>({
      name: 'session',
      text: `SELECT id, email, display_name AS "displayName", last_used_at < now() - interval '1 day' AS "isStale"
             FROM sessions JOIN accounts ON id = account_id
             WHERE token_hash = $1 AND last_used_at > now() - $2::interval`,
      values: [tokenHash, SESSION_LIFE],
    });
    if (!session) throw new HttpError(401, 'Sign in again.');

    const { isStale, ...account } = session;
    if (isStale) await pool.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [tokenHash]);
    response.locals.account = account;
    next();
  };
}
