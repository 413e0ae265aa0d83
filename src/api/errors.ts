import type {components} from './schema';

export type ApiErrorCode = components['schemas']['ErrorCode'];

/** The server answered with one of its error codes. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.name = 'ApiError';
    this.retryAfterSeconds = retryAfterSeconds;
    this.code = code;
  }
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export type NetworkErrorCode = 'offline' | 'unreachable' | 'timeout';

/** No answer came from the server, which may or may not have received the request. */
export class NetworkError extends Error {
  readonly code: NetworkErrorCode;

  constructor(code: NetworkErrorCode, message: string) {
    super(message);
    this.name = 'NetworkError';
    this.code = code;
  }
}
