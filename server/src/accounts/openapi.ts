import type {RouteConfig} from '@asteasolutions/zod-to-openapi';
import {balanceSchema} from '../credits/schemas.js';
import {
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  describeRateLimit,
  OWNER_SECURITY,
} from '../http/openapi.js';
import {
  accountSchema,
  codeRequestSchema,
  mergeRequestSchema,
  sessionSchema,
  supportIdSchema,
  verifyRequestSchema,
} from './schemas.js';

export const accountOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/code',
    operationId: 'sendSignInCode',
    summary: 'Email a six-digit sign-in code',
    request: {body: describeJsonBody(codeRequestSchema)},
    responses: {
      204: {description: 'The code is sent, whether or not the address has an account.'},
      400: describeErrors('invalid_request', 'invalid_email'),
      429: describeRateLimit(),
      503: describeErrors('mail_unavailable'),
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a code for a session, creating the account if it is new',
    description: 'The same X-Device-Id can repeat the request, which replaces its session.',
    request: {body: describeJsonBody(verifyRequestSchema)},
    responses: {
      200: describeJsonResponse('The session.', sessionSchema),
      400: describeErrors('invalid_request', 'invalid_code'),
      429: describeRateLimit('too_many_attempts'),
    },
  },
  {
    method: 'post',
    path: '/auth/merge',
    operationId: 'mergeDevice',
    summary: "Move the device's ledger, purchases and jobs into the account",
    security: [{sessionToken: [], deviceId: []}],
    request: {body: {...describeJsonBody(mergeRequestSchema), required: false}},
    responses: {
      200: describeJsonResponse("The account's balance.", balanceSchema),
      401: describeErrors('invalid_token'),
      429: describeRateLimit(),
    },
  },
  {
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Sign out',
    security: [{sessionToken: []}],
    responses: {204: {description: 'The token is revoked.'}, 401: describeErrors('invalid_token')},
  },
  {
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Look up the account that the token names',
    security: [{sessionToken: []}],
    responses: {
      200: describeJsonResponse('The account.', accountSchema),
      404: describeErrors('account_not_found'),
    },
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its sessions, ledger and jobs',
    security: [{sessionToken: []}],
    responses: {
      204: {description: 'The account is deleted.'},
      401: describeErrors('invalid_token'),
    },
  },
  {
    method: 'get',
    path: '/support-id',
    operationId: 'getSupportId',
    summary: 'Read the id by which the operator looks up this owner',
    security: OWNER_SECURITY,
    responses: {
      200: describeJsonResponse('The id. It grants no access.', supportIdSchema),
      401: describeErrors('invalid_token'),
    },
  },
];
