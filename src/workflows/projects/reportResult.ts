import type {ReportReason} from '../../api/apiClient';
import {hasApiErrorCode} from '../../api/errors';
import type {AppContext} from '../AppContext';
import {showToast} from '../toasts';

/** The server accepts a report only from the owner of the job. */
export async function reportResult(
  context: AppContext,
  jobId: string,
  reason: ReportReason,
): Promise<void> {
  try {
    await context.api.reportJob(jobId, reason);
    showToast(context, {
      tone: 'success',
      title: 'Report sent',
      detail: 'Thank you for telling us.',
    });
  } catch (error) {
    if (!hasApiErrorCode(error, 'not_found')) {
      throw error;
    }
    showToast(context, {
      tone: 'error',
      title: "This report wasn't sent",
      detail: 'Sign in to the account that paid for this result, then report it again.',
    });
  }
}
