import type {RouteConfig} from '@asteasolutions/zod-to-openapi';
import {describeErrors, describeJsonResponse, OWNER_SECURITY} from '../http/openapi.js';
import {balanceSchema, ledgerPageSchema, ledgerQuerySchema} from './schemas.js';

export const creditOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/credits',
    operationId: 'getBalance',
    summary: 'Read the credit balance',
    security: OWNER_SECURITY,
    responses: {
      200: describeJsonResponse('The balance; 0 for an unknown device.', balanceSchema),
      401: describeErrors('invalid_token'),
    },
  },
  {
    method: 'get',
    path: '/credits/entries',
    operationId: 'listLedgerEntries',
    summary: 'List ledger entries, newest first',
    security: OWNER_SECURITY,
    request: {query: ledgerQuerySchema},
    responses: {
      200: describeJsonResponse('One page of entries.', ledgerPageSchema),
      401: describeErrors('invalid_token'),
    },
  },
];
