import type {RouteConfig} from '@asteasolutions/zod-to-openapi';
import {balanceSchema} from '../credits/schemas.js';
import {
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  describeRateLimit,
  OWNER_SECURITY,
} from '../http/openapi.js';
import {appStoreNotificationSchema, purchaseRequestSchema} from './schemas.js';

export const purchaseOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/credits/purchase',
    operationId: 'creditPurchase',
    summary: 'Verify a store receipt and credit the pack that it names',
    description: 'A receipt that was already credited, to any owner, leaves the balance unchanged.',
    security: OWNER_SECURITY,
    request: {body: describeJsonBody(purchaseRequestSchema)},
    responses: {
      200: describeJsonResponse('The store transaction can be finished.', balanceSchema),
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
