import type {RouteConfig} from '@asteasolutions/zod-to-openapi';
import {
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  describeRateLimit,
  OWNER_SECURITY,
} from '../http/openapi.js';
import {
  appStoreNotificationSchema,
  buyerRequestSchema,
  purchaseRequestSchema,
  purchaseResponseSchema,
} from './schemas.js';

export const purchaseOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/credits/buyers',
    operationId: 'registerBuyer',
    summary: 'Assign a buyer id to the device before a purchase',
    description: 'An account needs no such call, because its buyer id is its user id.',
    security: [{deviceId: []}],
    request: {body: describeJsonBody(buyerRequestSchema)},
    responses: {204: {description: 'The id has an owner.'}, 429: describeRateLimit()},
  },
  {
    method: 'post',
    path: '/credits/purchase',
    operationId: 'creditPurchase',
    summary: 'Verify a store receipt and credit the pack that it names',
    description:
      'The credits go to the buyer that the receipt names, or to the caller when it names no known buyer. A receipt is credited once.',
    security: OWNER_SECURITY,
    request: {body: describeJsonBody(purchaseRequestSchema)},
    responses: {
      200: describeJsonResponse('The store transaction can be finished.', purchaseResponseSchema),
      400: describeErrors('invalid_request', 'invalid_receipt'),
      401: describeErrors('invalid_token'),
      409: describeErrors('purchase_pending'),
      429: describeRateLimit(),
      503: describeErrors('store_unavailable'),
    },
  },
  {
    method: 'post',
    path: '/store-notifications/app-store',
    operationId: 'handleAppStoreNotification',
    summary: 'Receive an App Store Server Notification (version 2)',
    request: {body: describeJsonBody(appStoreNotificationSchema)},
    responses: {
      204: {description: 'The notification is processed.'},
      400: describeErrors('invalid_request', 'invalid_receipt'),
      503: describeErrors('store_unavailable'),
    },
  },
];
