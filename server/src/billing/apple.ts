import {
  type AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { APP_ID, PRODUCT_ID } from '@contract/store';
import type { StoreVerifier } from './verifier';

// The library's other two environments accept tokens that nobody signed.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

interface AppleSettings {
  rootCertificate: Buffer;
  appAppleId: number;
  checksRevocation: boolean;
  clientFor: (environment: Environment) => AppStoreServerAPIClient;
}

function nullIfForged(error: unknown): null {
  if (error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
    return null;
  throw error;
}

export function appleVerifier({
  rootCertificate,
  appAppleId,
  checksRevocation,
  clientFor,
}: AppleSettings): StoreVerifier {
  const sides = ENVIRONMENTS.map((environment) => ({
    name: String(environment),
    client: clientFor(environment),
    signatures: new SignedDataVerifier([rootCertificate], checksRevocation, environment, APP_ID, appAppleId),
  }));

  return {
    async identify(token) {
      for (const { name, signatures } of sides) {
        const transaction = await signatures.verifyAndDecodeTransaction(token).catch(nullIfForged);
        if (transaction?.productId === PRODUCT_ID) return `${name}:${transaction.originalTransactionId}`;
      }
      return null;
    },

    // A good signature says nothing of expiry or refunds, so those come from the App Store itself.
    async statusOf(purchaseId) {
      const [environment, id = ''] = purchaseId.split(':');
      const side = sides.find(({ name }) => name === environment);
      if (!side) return null;

      const { data = [] } = await side.client.getAllSubscriptionStatuses(id);
      const latest = data
        .flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === id);
      if (!latest?.signedTransactionInfo) return null;

      const {
        productId,
        revocationDate,
        expiresDate = 0,
      } = await side.signatures.verifyAndDecodeTransaction(latest.signedTransactionInfo);
      if (productId !== PRODUCT_ID) return null;
      if (latest.status === Status.BILLING_GRACE_PERIOD && latest.signedRenewalInfo) {
        const renewal = await side.signatures.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
        return { expiresAt: renewal.gracePeriodExpiresDate ?? 0 };
      }
      return { expiresAt: latest.status === Status.ACTIVE && !revocationDate ? expiresDate : 0 };
    },
  };
}
