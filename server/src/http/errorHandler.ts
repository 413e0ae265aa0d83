import type {NextFunction, Request, Response} from 'express';
import {HttpError} from './httpError.js';
import type {ErrorResponse} from './schemas.js';

function convertToHttpError(error: Error & {status?: number}): HttpError {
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

export function handleError(
  error: Error,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  if (response.headersSent) {
    // Express's default handler would destroy the connection, which may carry the next request.
    request.log.error({err: error}, 'request failed after its response');
    return;
  }
  const {status, code, message, headers} = convertToHttpError(error);
  if (status >= 500) {
    // pino-http adds `err` to the request's log line.
    response.err = error;
  }
  response
    .status(status)
    .set(headers)
    .json({error: {code, message}} satisfies ErrorResponse);
}
