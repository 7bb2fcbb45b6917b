import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { HttpError } from '@contract/httpError';
import { FORMAT_HEADER } from '@contract/wire';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { SHARE_ROUTES } from './shareRoutes';
import { emptyState } from './state';
import { SYNC_ROUTES } from './syncRoutes';

const ROUTES = [...ACCOUNT_ROUTES, ...SYNC_ROUTES, ...SHARE_ROUTES];

export interface Switches {
  delayMs?: number;
  offline?: boolean;
  /** Answers every push with 403. */
  forbidden?: boolean;
  /** Leaves the vehicles, the rows and the results out of every answer about sync. */
  partial?: boolean;
  /** Answers everything with this status. */
  status?: number;
  /** Does what it is asked, but the answer never arrives. */
  losesAnswers?: boolean;
  /** Runs after the server has done its part, while the answer is on its way. */
  meanwhile?: (route: string) => unknown;
}

/** The server's routes in memory, reached through an axios adapter instead of a network. */
export function fakeServer(clock = () => Date.now()) {
  const state = emptyState();
  const requests: string[] = [];
  let switches: Switches = {};

  function answer(route: string, { headers, params, data }: InternalAxiosRequestConfig<string>): unknown {
    if (switches.status) throw new HttpError(switches.status, 'Switched on.');
    if (switches.forbidden && route.endsWith('/push')) throw new HttpError(403, 'Switched on.');
    if (headers.get(FORMAT_HEADER.name) !== FORMAT_HEADER.value) throw new HttpError(426, 'Update Brimlog to sync.');

    for (const [pattern, handle] of ROUTES) {
      const path = pattern.exec(route)?.slice(1);
      if (!path) continue;
      const token = String(headers.get('Authorization')).replace('Bearer ', '');
      const body = handle({ state, token, path, query: { ...(params as object) }, text: data ?? '', now: clock() });
      return switches.partial && route.includes('/sync/')
        ? { ...(body as object), vehicles: [], rows: [], results: [] }
        : body;
    }
    throw new HttpError(404, 'No such route.');
  }

  async function respond(route: string, config: InternalAxiosRequestConfig<string>): Promise<AxiosResponse> {
    const response = { config, headers: {}, status: 200, statusText: '' };
    try {
      const body = await answer(route, config);
      if (body === undefined) return { ...response, status: 204, data: '' };
      return { ...response, data: typeof body === 'string' ? body : JSON.stringify(body) };
    } catch (error) {
      return { ...response, status: error instanceof HttpError ? error.status : 400, data: '' };
    }
  }

  async function adapter(config: InternalAxiosRequestConfig<string>): Promise<AxiosResponse> {
    const { delayMs = 0, offline, losesAnswers, meanwhile } = switches;
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const timeout = config.timeout || Infinity;
    requests.push(route);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeout)));
    if (offline || delayMs > timeout) throw new AxiosError('No answer', AxiosError.ERR_NETWORK, config);

    const response = await respond(route, config);
    await meanwhile?.(route);
    if (losesAnswers) throw new AxiosError('No answer', AxiosError.ERR_NETWORK, config);
    if (!config.validateStatus?.(response.status))
      throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  }

  return { adapter, state, requests, setSwitches: (next: Switches) => void (switches = next) };
}

export type FakeServer = ReturnType<typeof fakeServer>;
