import pTimeout from 'p-timeout';
import {HttpError} from '../http/httpError.js';

/** Below the app's 15 s request timeout. */
export const STORE_TIMEOUT_MS = 10_000;

/** Bounds a whole verification, because both stores' libraries make several requests for one. */
export function withStoreTimeout<Result>(
  verification: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  const message = `the store did not answer within timeoutMs ${timeoutMs}`;
  return pTimeout(verification, {
    milliseconds: timeoutMs,
    message: new HttpError(503, 'store_unavailable', message),
  });
}
