import { type Cursor, pullResponseSchema, type Push, pushResponseSchema, sinceParameter } from '@contract/wire';
import type { Http } from './client';

export function pushRows(http: Http, data: Push, signal?: AbortSignal) {
  return http({ method: 'POST', url: '/sync/push', data, signal }, pushResponseSchema, {
    403: 'viewer',
    409: 'notOwner',
  });
}

export function pullRows(http: Http, cursors: Cursor[], signal?: AbortSignal) {
  return http({ url: '/sync/pull', params: { since: sinceParameter(cursors) }, signal }, pullResponseSchema);
}
