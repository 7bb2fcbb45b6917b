import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '@contract/httpError';

const SECONDS = { minute: 60, hour: 3600, day: 86_400 };

/** Gives a function that counts one use by a key, and answers 429 past the limit. Every process shares the count. */
export function rateLimit(pool: Pool, name: string, points: number, per: keyof typeof SECONDS) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: `${name}/${per}`,
    points,
    duration: SECONDS[per],
  });

  return async function count(key: string): Promise<void> {
    try {
      await limiter.consume(createHash('sha256').update(key).digest('base64url'));
    } catch (error) {
      throw error instanceof RateLimiterRes ? new HttpError(429, 'Too many requests.') : error;
    }
  };
}
