import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { Refusal } from '../core/http/errors';
import { type AppStore, appStoreKey, invalidPurchase, type Receipt, type RefundNotice, WHOLE_SHARE } from './store';

export interface AppStoreAccess {
  bundleId: string;
  appId: number;
  rootCertificates: Buffer[];
  /** Asks Apple whether the signing certificates were revoked. */
  onlineChecks: boolean;
}

// A sandbox notification may lack the app's id, which the production verifier checks before the environment.
const MAYBE_SANDBOX = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];

function hasStatus(error: unknown, ...statuses: VerificationStatus[]): boolean {
  return error instanceof VerificationException && statuses.includes(error.status);
}

async function readReceipt(verifier: SignedDataVerifier, jws: string): Promise<Receipt> {
  const transaction = await verifier.verifyAndDecodeTransaction(jws);
  const { environment, transactionId, productId, purchaseDate } = transaction;
  if (!transactionId || !productId || transaction.type !== Type.CONSUMABLE)
    throw invalidPurchase('it is not for a pack');
  return {
    key: appStoreKey(environment, transactionId),
    orderNumber: transactionId,
    productId,
    quantity: transaction.quantity ?? 1,
    quantityRefunded: 0,
    boughtAt: purchaseDate ? new Date(purchaseDate) : undefined,
    buyerId: transaction.appAccountToken,
    state: transaction.revocationDate === undefined ? 'paid' : 'refunded',
    test: environment === Environment.SANDBOX,
  };
}

async function readNotice(verifier: SignedDataVerifier, signedPayload: string): Promise<RefundNotice | undefined> {
  const { notificationType, notificationUUID, signedDate, data } =
    await verifier.verifyAndDecodeNotification(signedPayload);
  const reversed = notificationType === NotificationTypeV2.REFUND_REVERSED;
  if (!reversed && notificationType !== NotificationTypeV2.REFUND) return undefined;
  const { environment, transactionId, revocationPercentage } = await verifier.verifyAndDecodeTransaction(
    data?.signedTransactionInfo ?? '',
  );
  if (!notificationUUID || !signedDate || !transactionId) {
    throw new Refusal('bad_input', 'The notification lacks its id, its date or its transaction.');
  }
  return {
    id: `app-store:${notificationUUID}`,
    key: appStoreKey(environment, transactionId),
    issuedAt: new Date(signedDate),
    share: reversed ? 0 : (revocationPercentage ?? WHOLE_SHARE),
  };
}

export function appStore({ bundleId, appId, rootCertificates, onlineChecks }: AppStoreAccess): AppStore {
  // Never a verifier for the environment that a payload names: those for Xcode and local testing check no signature.
  const production = new SignedDataVerifier(rootCertificates, onlineChecks, Environment.PRODUCTION, bundleId, appId);
  const sandbox = new SignedDataVerifier(rootCertificates, onlineChecks, Environment.SANDBOX, bundleId, appId);

  function verified<Result>(read: (verifier: SignedDataVerifier) => Promise<Result>, forged: Refusal): Promise<Result> {
    return read(production)
      .catch((error: unknown) => {
        // App Review and TestFlight buy in the sandbox, against the production server.
        if (hasStatus(error, ...MAYBE_SANDBOX)) return read(sandbox);
        throw error;
      })
      .catch((error: unknown) => {
        if (error instanceof Refusal || hasStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE))
          throw error;
        throw forged;
      });
  }

  return {
    verify: (jws) =>
      verified((verifier) => readReceipt(verifier, jws), invalidPurchase('the App Store did not sign it for this app')),
    readNotice: (signedPayload) =>
      verified(
        (verifier) => readNotice(verifier, signedPayload),
        new Refusal('bad_input', 'signedPayload: the App Store did not sign it for this app'),
      ),
  };
}
