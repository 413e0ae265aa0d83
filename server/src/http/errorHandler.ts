import type {ErrorRequestHandler, Request} from 'express';
import type {Dependencies} from '../dependencies.js';
import {HttpError} from './httpError.js';
import type {ErrorCode, ErrorResponse} from './schemas.js';

/** Intended refusals, which are not failures of the server. */
const LOAD_SHEDDING_CODES = new Set<ErrorCode>(['server_busy', 'ai_paused']);

export function convertToHttpError(error: Error & {status?: number}): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  // Express sets a 4xx status on errors from parsing a URL or a JSON body.
  if (error.status !== undefined && error.status < 500) {
    return new HttpError(error.status, 'invalid_request', error.message);
  }
  return new HttpError(500, 'internal_error', 'the server failed to handle the request');
}

export function handleUnknownRoute(request: Request): never {
  throw new HttpError(404, 'not_found', `no route matches ${request.method} ${request.path}`);
}

export function createErrorHandler({logger, metrics}: Dependencies): ErrorRequestHandler {
  return (error: Error, {method, path}, response, _next) => {
    const {status, code, message, retryAfterSeconds} = convertToHttpError(error);
    metrics.errorResponses.inc({code});
    if (status >= 500 && !LOAD_SHEDDING_CODES.has(code)) {
      logger.error({method, path, err: error}, 'request failed');
    }
    // Not passed to `next`, which would destroy a connection that may carry another request by now.
    if (response.headersSent) {
      return;
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', `${retryAfterSeconds}`);
    }
    const body: ErrorResponse = {error: {code, message, retryAfterSeconds}};
    response.status(status).json(body);
  };
}
