import {onlineManager} from '@tanstack/react-query';
import {ApiError, NetworkError} from './errors';
import type {components} from './schema';

const DEFAULT_TIMEOUT_MS = 15_000;

interface FetchResult<Data> {
  data?: Data;
  /** A proxy in front of the server can answer with any body, or none. */
  error?: Partial<components['schemas']['ErrorResponse']>;
  response: Response;
}

type SendRequest<Data> = (signal: AbortSignal) => Promise<FetchResult<Data>>;

interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

async function sendWithTimeout<Data>(
  send: SendRequest<Data>,
  {timeoutMs = DEFAULT_TIMEOUT_MS, signal}: RequestOptions,
): Promise<FetchResult<Data>> {
  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  try {
    return await send(controller.signal);
  } catch (error) {
    if (controller.signal.aborted && !signal?.aborted) {
      throw new NetworkError('timeout', `no response within timeoutMs ${timeoutMs}`);
    }
    throw new NetworkError(onlineManager.isOnline() ? 'unreachable' : 'offline', String(error));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Resolves with the response body, or rejects with an ApiError or a NetworkError. */
export async function executeRequest<Data>(
  send: SendRequest<Data>,
  options: RequestOptions = {},
): Promise<Data> {
  if (!onlineManager.isOnline()) {
    throw new NetworkError('offline', 'the request was not sent because the device is offline');
  }
  const {data, error, response} = await sendWithTimeout(send, options);
  if (response.ok) {
    return data as Data;
  }
  if (!error?.error?.code) {
    throw new NetworkError('unreachable', `status ${response.status} has no API error body`);
  }
  const {code, message, retryAfterSeconds} = error.error;
  throw new ApiError(code, message, retryAfterSeconds);
}
