import { json, Router } from 'express';
import { HttpError } from '@contract/httpError';
import { codeRequestSchema, verificationSchema } from '@contract/wire';
import type { ServerParts } from '../app';
import { rateLimit } from '../rateLimit';
import { CODE_LIFE, issueCode, redeemCode } from './codes';
import { deleteAccount } from './deleteAccount';
import { endSession, startSession } from './sessions';

/** The routes that need no session. */
export function signInRoutes({ pool, mailer, codeSecret }: ServerParts): Router {
  const countRequestFromIp = rateLimit(pool, 'code-ip', 30, 'hour');
  const countVerifyFromIp = rateLimit(pool, 'verify-ip', 100, 'hour');
  const countCodeThisMinute = rateLimit(pool, 'code', 1, 'minute');
  const countCodeToday = rateLimit(pool, 'code', 10, 'day');
  const smallJson = json({ limit: '2kb' });
  const router = Router();

  router.post('/auth/request', smallJson, async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    await countRequestFromIp(request.ip ?? '');
    await countCodeThisMinute(email);
    await countCodeToday(email);

    const { requestId, code } = await issueCode(pool, codeSecret, email);
    await mailer.send({
      to: email,
      subject: 'Your Brimlog sign-in code',
      text: `Your code is ${code}\n\nIt works once, for ${CODE_LIFE}. If you did not ask for it, ignore this mail.`,
    });
    response.status(202).json({ requestId });
  });

  router.post('/auth/verify', smallJson, async (request, response) => {
    const verification = verificationSchema.parse(request.body);
    await countVerifyFromIp(request.ip ?? '');

    const email = await redeemCode(pool, codeSecret, verification);
    if (!email) throw new HttpError(400, 'That code is wrong or has expired.');
    response.json(await startSession(pool, email, verification.displayName));
  });

  return router;
}

export function accountRoutes({ pool }: ServerParts): Router {
  const router = Router();

  router.post('/auth/sign-out', async (request, response) => {
    await endSession(pool, request);
    response.sendStatus(204);
  });

  router.delete('/account', async (_request, response) => {
    await deleteAccount(pool, response.locals.account);
    response.sendStatus(204);
  });

  return router;
}
