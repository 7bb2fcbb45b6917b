import { Router } from 'express';
import { type PushResponse, pushSchema, sinceSchema } from '@contract/wire';
import type { ServerParts } from '../app';
import { servePull } from './pull';
import { acceptPush } from './push';

export function syncRoutes({ pool }: ServerParts): Router {
  const router = Router();

  router.post('/sync/push', async (request, response) => {
    const results = await acceptPush(pool, response.locals.account, pushSchema.parse(request.body));
    response.json({ serverTime: Date.now(), results } satisfies PushResponse);
  });

  router.get('/sync/pull', async (request, response) => {
    response.json(await servePull(pool, response.locals.account, sinceSchema.parse(request.query.since)));
  });

  return router;
}
