import { z } from 'zod';
import type { Http } from './client';

/** An archive can be 20 MB, which a phone's connection does not carry in the usual time. */
const TRANSFER = { timeout: 120_000, responseType: 'text' } as const;

export function uploadBackup(http: Http, name: string, archive: string) {
  const request = {
    ...TRANSFER,
    method: 'PUT',
    url: `/backup/${name}`,
    headers: { 'Content-Type': 'text/plain' },
    data: archive,
  };
  return http(request, z.unknown(), { 413: 'cloudBackupTooLarge' });
}

export function downloadBackup(http: Http, name: string) {
  return http({ ...TRANSFER, url: `/backup/${name}` }, z.string(), { 404: 'noCloudBackup' });
}
