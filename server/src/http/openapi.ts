import type {ResponseConfig, ZodRequestBody} from '@asteasolutions/zod-to-openapi';
import type {z} from 'zod';
import {errorResponseSchema, type ErrorCode} from './schemas.js';

/** The account when the request has a session token, otherwise the device. */
export const OWNER_SECURITY: Record<string, string[]>[] = [{sessionToken: []}, {deviceId: []}];

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return {required: true, content: {'application/json': {schema}}};
}

export function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return {description, content: {'application/json': {schema}}};
}

export function describeErrors(...codes: ErrorCode[]): ResponseConfig {
  return describeJsonResponse(codes.join(', '), errorResponseSchema);
}

export function describeRateLimit(...otherCodes: ErrorCode[]): ResponseConfig {
  return {
    ...describeErrors('rate_limited', ...otherCodes),
    headers: {
      'Retry-After': {description: 'Seconds until the limit ends.', schema: {type: 'integer'}},
    },
  };
}
