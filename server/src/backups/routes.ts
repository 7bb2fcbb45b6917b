import { raw, Router } from 'express';
import { z } from 'zod';
import { HttpError } from '@contract/httpError';
import { LIMITS } from '@contract/limits';
import { backupNameSchema } from '@contract/wire';
import type { ServerParts } from '../app';
import { transaction } from '../postgres';
import { rateLimit } from '../rateLimit';

export function backupRoutes({ pool }: ServerParts): Router {
  const countUpload = rateLimit(pool, 'backup', 30, 'hour');
  const router = Router();

  router.put('/backup/:name', raw({ type: '*/*', limit: LIMITS.cloudBackupBytes }), async (request, response) => {
    const name = backupNameSchema.parse(request.params.name);
    const archive = z.instanceof(Buffer).parse(request.body);
    const { id } = response.locals.account;
    await countUpload(id);

    await transaction(pool, async (client) => {
      // Without the lock, uploads at the same moment could each find one name left.
      await client.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [id]);
      const others = await client.query('SELECT FROM backups WHERE account_id = $1 AND name != $2', [id, name]);
      if (others.rows.length >= LIMITS.cloudBackups)
        throw new HttpError(409, `An account keeps ${LIMITS.cloudBackups} backups.`);
      await client.query(
        `INSERT INTO backups (account_id, name, archive) VALUES ($1, $2, $3)
         ON CONFLICT (account_id, name) DO UPDATE SET archive = $3`,
        [id, name, archive],
      );
    });
    response.sendStatus(204);
  });

  router.get('/backup/:name', async (request, response) => {
    const {
      rows: [backup],
    } = await pool.query<{ archive: Buffer }>('SELECT archive FROM backups WHERE account_id = $1 AND name = $2', [
      response.locals.account.id,
      backupNameSchema.parse(request.params.name),
    ]);
    if (!backup) throw new HttpError(404, 'There is no such backup.');
    response.type('json').send(backup.archive);
  });

  return router;
}
