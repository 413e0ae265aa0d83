import {z} from 'zod';

const errorCodeSchema = z
  .enum([
    'account_not_found',
    'ai_paused',
    'cost_changed',
    'database_unavailable',
    'idempotency_key_conflict',
    'image_too_large',
    'insufficient_credits',
    'internal_error',
    'invalid_code',
    'invalid_email',
    'invalid_image',
    'invalid_receipt',
    'invalid_request',
    'invalid_token',
    'job_limit_reached',
    'mail_unavailable',
    'not_found',
    'owner_blocked',
    'purchase_pending',
    'rate_limited',
    'server_busy',
    'store_unavailable',
    'too_many_attempts',
  ])
  .meta({id: 'ErrorCode'});

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().meta({description: 'The cause, for developers. Not shown to users.'}),
      retryAfterSeconds: z
        .int()
        .optional()
        .meta({description: 'The wait before a retry can succeed, also sent as Retry-After.'}),
    }),
  })
  .meta({id: 'ErrorResponse'});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Lower-cased, because iOS formats UUIDs in upper case and a device id is compared by hash. */
export const uuidSchema = z.guid('must be a UUID').toLowerCase();
