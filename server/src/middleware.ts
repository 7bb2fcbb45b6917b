import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { HttpError } from '@contract/httpError';
import { FORMAT_HEADER } from '@contract/wire';

/** One line a request. Bodies, queries and headers are never logged: they hold codes, tokens and people's rows. */
export function logRequests(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const start = performance.now();
    response.on('finish', () =>
      logger.info({ method, path, status: response.statusCode, ms: Math.round(performance.now() - start) }, 'request'),
    );
    next();
  };
}

export const requireFormat: RequestHandler = (request, response, next) => {
  if (request.get(FORMAT_HEADER.name) !== FORMAT_HEADER.value) throw new HttpError(426, 'Update Brimlog to sync.');
  response.set('Cache-Control', 'no-store');
  next();
};

/** Ours, and those of Express's body parsers. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const known = error instanceof HttpError ? error : clientErrorSchema.safeParse(error).data;
    if (known) return response.status(known.status).json({ error: known.message });
    if (error instanceof z.ZodError) return response.status(400).json({ error: z.prettifyError(error) });

    // Only the stack: PostgreSQL's other error fields quote the row.
    logger.error({ stack: error instanceof Error ? error.stack : undefined }, 'request failed');
    return response.status(500).json({ error: 'Something went wrong on the server.' });
  };
}
