import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {z} from 'zod';
import {HttpError} from '../http/httpError.js';
import {parseInput} from '../http/parseInput.js';
import type {AppStoreVerifier, VerifiedPurchase} from './receiptVerifier.js';

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificate: Buffer;
  /** Whether to ask Apple's OCSP responder if a signing certificate was revoked. */
  checksRevocation: boolean;
}

/** Sandbox data fails the production verifier with either; a notification lacks `appAppleId`. */
const SANDBOX_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

const transactionSchema = z.object({
  transactionId: z.string(),
  productId: z.string(),
  type: z.literal(Type.CONSUMABLE),
  quantity: z.int().positive().default(1),
  environment: z.enum(Environment),
  revocationDate: z.number().optional(),
});

const refundNotificationSchema = z.object({
  notificationType: z.literal([NotificationTypeV2.REFUND, NotificationTypeV2.REFUND_REVERSED]),
  signedDate: z.number(),
  data: z.object({signedTransactionInfo: z.string()}),
});

function rejectSignedData(error: unknown): never {
  if (!(error instanceof VerificationException)) {
    throw error;
  }
  const message = `App Store verification failed with ${VerificationStatus[error.status]}`;
  if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
    throw new HttpError(503, 'store_unavailable', message);
  }
  throw new HttpError(400, 'invalid_receipt', message);
}

export function createAppStoreVerifier(options: AppStoreOptions): AppStoreVerifier {
  const {bundleId, appAppleId, rootCertificate, checksRevocation} = options;
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier([rootCertificate], checksRevocation, environment, bundleId, appAppleId);
  // The library's other environments, XCODE and LOCAL_TESTING, skip the signature check.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  /** App Review sends sandbox purchases to the production server. */
  function verifyInEitherEnvironment<Payload>(
    verify: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    return verify(productionVerifier)
      .catch((error: unknown) => {
        if (error instanceof VerificationException && SANDBOX_STATUSES.includes(error.status)) {
          return verify(sandboxVerifier);
        }
        throw error;
      })
      .catch(rejectSignedData);
  }

  async function verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
    const payload = await verifyInEitherEnvironment(verifier =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    const transaction = parseInput(transactionSchema, payload, 'invalid_receipt');
    return {
      // Apple numbers the transactions of each environment separately.
      transactionId: `${transaction.environment}:${transaction.transactionId}`,
      productId: transaction.productId,
      quantity: transaction.quantity,
      state: transaction.revocationDate === undefined ? 'purchased' : 'revoked',
      isSandbox: transaction.environment !== Environment.PRODUCTION,
    };
  }

  return {
    verifyReceipt,
    async verifyNotification(signedPayload) {
      const payload = await verifyInEitherEnvironment(verifier =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      const notification = refundNotificationSchema.safeParse(payload).data;
      if (!notification) {
        return undefined;
      }
      // The library does not verify the nested transaction.
      const {transactionId} = await verifyReceipt(notification.data.signedTransactionInfo);
      return {
        transactionId,
        isRefunded: notification.notificationType === NotificationTypeV2.REFUND,
        occurredAt: new Date(notification.signedDate),
      };
    },
  };
}
