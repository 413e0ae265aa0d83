import {gaxios, JWT} from 'google-auth-library';
import {z} from 'zod';
import {HttpError} from '../http/httpError.js';
import {uuidSchema} from '../http/schemas.js';
import type {PlayStoreVerifier, RefundEvent} from './receiptVerifier.js';
import {STORE_TIMEOUT_MS, withStoreTimeout} from './storeTimeout.js';

const APPLICATIONS_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** Also makes a token safe to use as a URL path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const SUCCESS_STATUSES = [200, 204];
const REJECTED_TOKEN_STATUSES = [400, 404, 410];
const PURCHASE_STATES = {PURCHASED: 'purchased', PENDING: 'pending', CANCELLED: 'revoked'} as const;

const lineItemSchema = z.object({
  productId: z.string(),
  productOfferDetails: z.object({quantity: z.int().positive().optional()}).optional(),
});

const productPurchaseSchema = z.object({
  productLineItem: z.tuple([lineItemSchema]),
  purchaseStateContext: z.object({purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED'])}),
  testPurchaseContext: z.object({}).optional(),
  orderId: z.string().optional(),
  obfuscatedExternalAccountId: uuidSchema.optional().catch(undefined),
  acknowledgementState: z.string().optional(),
});

const voidedPurchasePageSchema = z.object({
  voidedPurchases: z
    .array(z.object({purchaseToken: z.string(), voidedTimeMillis: z.coerce.number()}))
    .default([]),
  tokenPagination: z.object({nextPageToken: z.string().optional()}).optional(),
});

export interface PlayStoreOptions {
  packageName: string;
  serviceAccount: {email: string; key: string};
  timeoutMs?: number;
}

/** Omits the library's message, which can quote a URL that holds a purchase token. */
function rejectRequest(error: unknown): never {
  const status = error instanceof gaxios.GaxiosError ? error.status : undefined;
  const message = `Google Play request failed with status ${status ?? 'none'}`;
  throw new HttpError(503, 'store_unavailable', message);
}

function parseResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const {data, error} = schema.safeParse(body);
  if (error) {
    const message = `Google Play response is invalid: ${z.prettifyError(error)}`;
    throw new HttpError(503, 'store_unavailable', message);
  }
  return data;
}

export function createPlayStoreVerifier(
  {packageName, serviceAccount, timeoutMs = STORE_TIMEOUT_MS}: PlayStoreOptions,
  fetchImplementation?: typeof fetch,
): PlayStoreVerifier {
  const client = new JWT({
    ...serviceAccount,
    scopes: [OAUTH_SCOPE],
    transporterOptions: {fetchImplementation, timeout: timeoutMs},
  });

  function sendRequest(
    path: string,
    options: gaxios.GaxiosOptions,
  ): Promise<gaxios.GaxiosResponse<unknown>> {
    const url = `${APPLICATIONS_URL}/${packageName}/purchases/${path}`;
    return client.request({...options, url}).catch(rejectRequest);
  }

  /** Resolves to the response body. Rejects with `invalid_receipt` if Play rejects the token. */
  async function sendTokenRequest(path: string, options?: gaxios.GaxiosOptions): Promise<unknown> {
    const {status, data} = await sendRequest(path, {
      ...options,
      validateStatus: status =>
        SUCCESS_STATUSES.includes(status) || REJECTED_TOKEN_STATUSES.includes(status),
    });
    if (REJECTED_TOKEN_STATUSES.includes(status)) {
      throw new HttpError(400, 'invalid_receipt', `Play rejected the token with status ${status}`);
    }
    return data;
  }

  /** Version 2 of the lookup takes only the token, so the product id comes from Play. */
  async function getPurchase(token: string): Promise<z.infer<typeof productPurchaseSchema>> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new HttpError(400, 'invalid_receipt', 'receipt is not a Play purchase token');
    }
    return parseResponse(
      productPurchaseSchema,
      await sendTokenRequest(`productsv2/tokens/${token}`),
    );
  }

  return {
    async verifyReceipt(token) {
      const purchase = await withStoreTimeout(getPurchase(token), timeoutMs);
      const [{productId, productOfferDetails}] = purchase.productLineItem;
      return {
        transactionId: token,
        orderId: purchase.orderId,
        buyerId: purchase.obfuscatedExternalAccountId,
        productId,
        quantity: productOfferDetails?.quantity ?? 1,
        state: PURCHASE_STATES[purchase.purchaseStateContext.purchaseState],
        isSandbox: purchase.testPurchaseContext !== undefined,
      };
    },

    async acknowledgePurchase(token) {
      const {acknowledgementState, productLineItem} = await getPurchase(token);
      if (acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED') {
        const [{productId}] = productLineItem;
        await sendTokenRequest(`products/${productId}/tokens/${token}:acknowledge`, {
          method: 'POST',
          data: {},
        });
      }
    },

    async listRefunds() {
      const refunds: RefundEvent[] = [];
      let pageToken: string | undefined;
      do {
        const params = pageToken ? {token: pageToken} : {};
        const {data} = await sendRequest('voidedpurchases', {params});
        const page = parseResponse(voidedPurchasePageSchema, data);
        for (const {purchaseToken, voidedTimeMillis} of page.voidedPurchases) {
          const occurredAt = new Date(voidedTimeMillis);
          refunds.push({transactionId: purchaseToken, refundedShare: 1, occurredAt});
        }
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return refunds;
    },
  };
}
