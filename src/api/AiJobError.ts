export type AiJobErrorCode =
  | 'refused'
  | 'model_error'
  | 'job_timeout'
  | 'result_expired'
  | 'unknown_job'
  | 'connection_lost'
  | 'download_failed'
  | 'result_storage_full'
  | 'cancellation_unsent'
  | 'consent_required'
  // The job belongs to an earlier owner. The server refunds it when its result expires.
  | 'owner_changed'
  // The server deleted the job with its account, which leaves no ledger for a refund.
  | 'account_deleted'
  // The result expired unconfirmed, and the owner has reached the limit of such refunds.
  | 'sent_result_expired';

export class AiJobError extends Error {
  readonly code: AiJobErrorCode;

  constructor(code: AiJobErrorCode, jobId: string) {
    super(`job ${jobId} failed with code ${code}`);
    this.name = 'AiJobError';
    this.code = code;
  }
}
