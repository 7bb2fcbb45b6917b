import { Router } from 'express';
import { tierRequestSchema } from '@contract/store';
import type { ServerParts } from '../app';
import { rateLimit } from '../rateLimit';
import { claimPurchase, tierOf } from './purchases';

export function billingRoutes(parts: ServerParts): Router {
  const countCheck = rateLimit(parts.pool, 'billing', 120, 'hour');

  return Router().post('/billing/verify', async (request, response) => {
    const receipt = tierRequestSchema.parse(request.body);
    const { id } = response.locals.account;
    await countCheck(id);
    response.json(await (receipt ? claimPurchase(parts, id, receipt) : tierOf(parts, id)));
  });
}
