import { type Receipt, tierSchema } from '@contract/store';
import type { Http } from './client';

export function verifyPurchase(http: Http, receipt: Receipt | null) {
  return http({ method: 'POST', url: '/billing/verify', data: receipt ?? {} }, tierSchema, {
    400: 'notVerified',
    409: 'purchaseClaimed',
  });
}
