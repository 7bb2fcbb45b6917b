import { z } from 'zod';
import { codeReceiptSchema, sessionSchema, type Verification } from '@contract/wire';
import type { Http } from './client';

export function requestCode(http: Http, email: string) {
  return http({ method: 'POST', url: '/auth/request', data: { email } }, codeReceiptSchema);
}

export function verifyCode(http: Http, data: Verification) {
  return http({ method: 'POST', url: '/auth/verify', data }, sessionSchema, { 400: 'wrongCode' });
}

export function revokeSession(http: Http) {
  return http({ method: 'POST', url: '/auth/sign-out' }, z.unknown());
}

export function requestAccountDeletion(http: Http) {
  return http({ method: 'DELETE', url: '/account' }, z.unknown());
}
