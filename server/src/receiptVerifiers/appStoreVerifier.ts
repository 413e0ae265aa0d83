import type {X509Certificate} from 'node:crypto';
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
import {uuidSchema} from '../http/schemas.js';
import type {AppStoreVerifier, RefundEvent, VerifiedPurchase} from './receiptVerifier.js';
import {STORE_TIMEOUT_MS, withStoreTimeout} from './storeTimeout.js';

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificate: Buffer;
  /** Whether to ask Apple's OCSP responder if a signing certificate was revoked. */
  checksRevocation: boolean;
  timeoutMs?: number;
}

/** Sandbox data fails the production verifier with either; a notification lacks `appAppleId`. */
const SANDBOX_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

/** 100% in the milliunits of `revocationPercentage`. */
const FULL_REVOCATION = 100_000;

const transactionSchema = z.object({
  transactionId: z.string(),
  productId: z.string(),
  type: z.literal(Type.CONSUMABLE),
  quantity: z.int().positive().default(1),
  environment: z.enum(Environment),
  appAccountToken: uuidSchema.optional().catch(undefined),
  revocationDate: z.number().optional(),
  revocationPercentage: z.number().min(0).max(FULL_REVOCATION).default(FULL_REVOCATION),
});

type AppStoreTransaction = z.infer<typeof transactionSchema>;

const refundNotificationSchema = z.object({
  notificationType: z.literal([NotificationTypeV2.REFUND, NotificationTypeV2.REFUND_REVERSED]),
  signedDate: z.number(),
  data: z.object({signedTransactionInfo: z.string()}),
});

/**
 * An OCSP error response, such as `tryLater`, has no body. The library fails to parse it and reports
 * a bad signature, although the receipt may be valid.
 */
class OcspRetryingVerifier extends SignedDataVerifier {
  protected override async checkOCSPStatus(
    certificate: X509Certificate,
    issuer: X509Certificate,
  ): Promise<void> {
    await super.checkOCSPStatus(certificate, issuer).catch((error: Error) => {
      throw error instanceof VerificationException
        ? error
        : new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE, error);
    });
  }
}

/** Apple numbers the transactions of each environment separately. */
function getTransactionKey({environment, transactionId}: AppStoreTransaction): string {
  return `${environment}:${transactionId}`;
}

function createRefundEvent(
  transaction: AppStoreTransaction,
  revocationPercentage: number,
  timestampMs: number,
): RefundEvent {
  return {
    transactionId: getTransactionKey(transaction),
    refundedShare: revocationPercentage / FULL_REVOCATION,
    occurredAt: new Date(timestampMs),
  };
}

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
  const {
    bundleId,
    appAppleId,
    rootCertificate,
    checksRevocation,
    timeoutMs = STORE_TIMEOUT_MS,
  } = options;
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new OcspRetryingVerifier(
      [rootCertificate],
      checksRevocation,
      environment,
      bundleId,
      appAppleId,
    );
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

  async function verifyTransaction(signedTransaction: string): Promise<AppStoreTransaction> {
    const payload = await verifyInEitherEnvironment(verifier =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    return parseInput(transactionSchema, payload, 'invalid_receipt');
  }

  async function verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
    const transaction = await verifyTransaction(receipt);
    const {revocationDate, revocationPercentage} = transaction;
    return {
      transactionId: getTransactionKey(transaction),
      orderId: transaction.transactionId,
      buyerId: transaction.appAccountToken,
      productId: transaction.productId,
      quantity: transaction.quantity,
      state: 'purchased',
      isSandbox: transaction.environment !== Environment.PRODUCTION,
      refund: revocationDate
        ? createRefundEvent(transaction, revocationPercentage, revocationDate)
        : undefined,
    };
  }

  async function verifyNotification(signedPayload: string): Promise<RefundEvent | undefined> {
    const payload = await verifyInEitherEnvironment(verifier =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    const notification = refundNotificationSchema.safeParse(payload).data;
    if (!notification) {
      return undefined;
    }
    // The library does not verify the nested transaction.
    const transaction = await verifyTransaction(notification.data.signedTransactionInfo);
    const isRefund = notification.notificationType === NotificationTypeV2.REFUND;
    const revocationPercentage = isRefund ? transaction.revocationPercentage : 0;
    return createRefundEvent(transaction, revocationPercentage, notification.signedDate);
  }

  return {
    verifyReceipt: receipt => withStoreTimeout(verifyReceipt(receipt), timeoutMs),
    verifyNotification: payload => withStoreTimeout(verifyNotification(payload), timeoutMs),
  };
}
