import type {FailureCause} from '../project/pendingJob';
import {DeviceError, type DeviceErrorCode} from '../services/DeviceError';
import {AiJobError, type AiJobErrorCode} from './AiJobError';
import {ApiError, type ApiErrorCode, NetworkError, type NetworkErrorCode} from './errors';

/** The cause of a failure in a form that can be stored. */
export type ErrorCode =
  DeviceErrorCode | NetworkErrorCode | ApiErrorCode | AiJobErrorCode | 'unexpected';

export function getErrorCode(error: unknown): ErrorCode {
  const hasCode =
    error instanceof DeviceError ||
    error instanceof NetworkError ||
    error instanceof ApiError ||
    error instanceof AiJobError;
  return hasCode ? error.code : 'unexpected';
}

export function getFailureCause(error: unknown): FailureCause {
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  return {errorCode: getErrorCode(error), retryAfterSeconds};
}
