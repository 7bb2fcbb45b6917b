import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { APP_ID } from '@contract/store';
import type { ServerConfig } from '../config';
import { appleVerifier } from './apple';
import { googleVerifier } from './google';
import type { ReceiptVerifier } from './verifier';

/** The stores that this server has keys for. */
export function connectToStores({ apple, GOOGLE_KEY_FILE }: ServerConfig): ReceiptVerifier {
  const stores: ReceiptVerifier = {};
  if (apple) {
    const key = readFileSync(apple.APPLE_KEY_FILE, 'utf8');
    stores.apple = appleVerifier({
      rootCertificate: readFileSync(apple.APPLE_ROOT_CERTIFICATE_FILE),
      appAppleId: apple.APPLE_APP_ID,
      checksRevocation: true,
      clientFor: (environment) =>
        new AppStoreServerAPIClient(key, apple.APPLE_KEY_ID, apple.APPLE_ISSUER_ID, APP_ID, environment),
    });
  }
  if (GOOGLE_KEY_FILE) {
    const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
    stores.google = googleVerifier(
      androidpublisher({ version: 'v3', auth: new auth.GoogleAuth({ keyFile: GOOGLE_KEY_FILE, scopes }) }),
    );
  }
  return stores;
}
