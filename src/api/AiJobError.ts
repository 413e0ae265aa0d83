import type {AiJob} from './apiClient';

export type AiJobErrorCode =
  | NonNullable<AiJob['error']>
  | 'unknown_job'
  | 'download_failed'
  | 'consent_required'
  // The job belongs to an earlier owner. The server refunds it when its result expires.
  | 'owner_changed'
  // The result expired after the server had sent it, so the server does not refund it.
  | 'sent_result_expired';

export class AiJobError extends Error {
  readonly code: AiJobErrorCode;

  constructor(code: AiJobErrorCode, jobId: string) {
    super(`job ${jobId} failed with code ${code}`);
    this.name = 'AiJobError';
    this.code = code;
  }
}

export function hasAiJobErrorCode(error: unknown, codes: AiJobErrorCode[]): boolean {
  return error instanceof AiJobError && codes.includes(error.code);
}
