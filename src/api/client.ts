import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { z } from 'zod';
import { Refusal, type RefusalReason } from '@/domain/log/refusal';
import { FORMAT_HEADER } from '@contract/wire';

const TIMEOUT_MS = 8000;

export type ServerAddress = Pick<AxiosRequestConfig, 'baseURL' | 'adapter'>;

/** What a status means to the driver. A route adds those that are its own. */
type Meanings = Partial<Record<number, RefusalReason>>;

const ON_ANY_ROUTE: Meanings = { 401: 'signedOut', 426: 'outdatedApp', 429: 'tooManyTries' };

function refusalFor(error: unknown, meanings: Meanings): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new Refusal('serverUnreachable');
  return new Refusal(meanings[error.response.status] ?? ON_ANY_ROUTE[error.response.status] ?? 'serverFailed');
}

export type Http = ReturnType<typeof createHttp>;

/** Gives a function that makes one call and checks its answer. Whatever goes wrong on the way is a `Refusal`. */
export function createHttp(server: ServerAddress | null, readToken: () => Promise<string | null>) {
  const client = axios.create({
    ...server,
    timeout: TIMEOUT_MS,
    headers: { [FORMAT_HEADER.name]: FORMAT_HEADER.value },
  });

  return async function call<Answer>(
    request: AxiosRequestConfig,
    answer: z.ZodType<Answer>,
    meanings: Meanings = {},
  ): Promise<Answer> {
    if (!server) throw new Refusal('noServer');
    const token = await readToken();
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await client.request({ ...request, headers }).catch((error) => {
      throw refusalFor(error, meanings);
    });

    const parsed = answer.safeParse(response.data);
    if (!parsed.success) throw new Refusal('partialAnswer');
    return parsed.data;
  };
}
