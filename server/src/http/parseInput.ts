import type {Request} from 'express';
import type {z} from 'zod';
import {HttpError} from './httpError.js';
import type {ErrorCode} from './schemas.js';

/** Throws a 400 with `fieldErrorCode` that names each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  fieldErrorCode: ErrorCode = 'invalid_request',
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const {issues} = result.error;
  if (issues.some(issue => issue.path.length === 0)) {
    throw new HttpError(400, 'invalid_request', 'body must be an object sent as application/json');
  }
  const descriptions = issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
  throw new HttpError(400, fieldErrorCode, descriptions.join('; '));
}

/** An absent body counts as `{}`. A body of another content type is rejected, not ignored. */
export function parseOptionalBody<Output>(schema: z.ZodType<Output>, request: Request): Output {
  const hasBody = Number(request.get('Content-Length')) > 0 || request.body !== undefined;
  return parseInput(schema, hasBody ? request.body : {});
}
