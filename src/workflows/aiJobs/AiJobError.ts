import type {AiJob} from '../../api/apiClient';

export type AiJobErrorCode =
  NonNullable<AiJob['error']> | 'unknown_job' | 'download_failed' | 'consent_required';

export class AiJobError extends Error {
  readonly code: AiJobErrorCode;

  constructor(code: AiJobErrorCode, jobId: string) {
    super(`job ${jobId} failed with code ${code}`);
    this.name = 'AiJobError';
    this.code = code;
  }
}
