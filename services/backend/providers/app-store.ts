import {
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { invalidPurchase, type VerifyPurchase } from './store';

export interface AppStoreAccess {
  bundleId: string;
  appId: number;
  rootCertificates: Buffer[];
  /** Asks Apple whether the signing certificates were revoked. */
  onlineChecks: boolean;
}

function hasStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

export function appStore({ bundleId, appId, rootCertificates, onlineChecks }: AppStoreAccess): VerifyPurchase {
  // Never a verifier for the environment that a payload names: those for Xcode and local testing check no signature.
  const production = new SignedDataVerifier(rootCertificates, onlineChecks, Environment.PRODUCTION, bundleId, appId);
  const sandbox = new SignedDataVerifier(rootCertificates, onlineChecks, Environment.SANDBOX, bundleId, appId);

  const decode = (jws: string): Promise<JWSTransactionDecodedPayload> =>
    production
      .verifyAndDecodeTransaction(jws)
      .catch((error: unknown) => {
        // App Review and TestFlight buy in the sandbox, against the production server.
        if (hasStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) return sandbox.verifyAndDecodeTransaction(jws);
        throw error;
      })
      .catch((error: unknown) => {
        if (hasStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)) throw error;
        throw invalidPurchase('the App Store did not sign it for this app');
      });

  return async (jws) => {
    const {
      environment,
      transactionId,
      productId,
      type,
      revocationDate,
      quantity = 1,
      appAccountToken,
    } = await decode(jws);
    if (revocationDate !== undefined) throw invalidPurchase('it was refunded');
    if (!transactionId || !productId || type !== Type.CONSUMABLE) throw invalidPurchase('it is not for a pack');
    // Not the token itself: signing a purchase again gives another string.
    const key = `app-store:${environment}:${transactionId}`;
    return {
      key,
      productId,
      quantity,
      buyerId: appAccountToken,
      paid: true,
      test: environment === Environment.SANDBOX,
    };
  };
}
