import type {ErrorCode} from './schemas.js';

/** `message` reaches the client and the log, so it must hold no credential or email address. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
