import { createHmac, randomInt, randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { LIMITS } from '@contract/limits';
import type { Verification } from '@contract/wire';

export const CODE_LIFE = '10 minutes';

function hmacOf(secret: string, requestId: string, code: string): Buffer {
  return createHmac('sha256', secret).update(`${requestId}:${code}`).digest();
}

export async function issueCode(pool: Pool, secret: string, email: string) {
  const requestId = randomUUID();
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  await pool.query(
    'INSERT INTO sign_in_codes (id, email, code_hmac, expires_at) VALUES ($1, $2, $3, now() + $4::interval)',
    [requestId, email, hmacOf(secret, requestId, code), CODE_LIFE],
  );
  return { requestId, code };
}

/** Uses a code up and gives the address that it was sent to. Null if it is wrong, spent or expired. */
export async function redeemCode(
  pool: Pool,
  secret: string,
  { requestId, code }: Verification,
): Promise<string | null> {
  // The attempt is counted in one statement before anything is compared, so parallel guesses share the limit.
  const attempt = await pool.query(
    'UPDATE sign_in_codes SET attempts = attempts + 1 WHERE id = $1 AND attempts < $2 AND expires_at > now()',
    [requestId, LIMITS.codeAttempts],
  );
  if (attempt.rowCount === 0) return null;

  const { rows } = await pool.query<{ email: string }>(
    'DELETE FROM sign_in_codes WHERE id = $1 AND code_hmac = $2 RETURNING email',
    [requestId, hmacOf(secret, requestId, code)],
  );
  return rows[0]?.email ?? null;
}
