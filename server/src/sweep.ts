import type { Pool } from 'pg';
import { SESSION_LIFE } from './auth/sessions';

/** Deletes what has run out. Queries ignore it already, so this is only so that it is not kept. */
export async function sweepExpired(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  await pool.query('DELETE FROM sessions WHERE last_used_at < now() - $1::interval', [SESSION_LIFE]);
  await pool.query('DELETE FROM participants WHERE account_id IS NULL AND invited_until < now()');
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
