import isEqual from 'fast-deep-equal';
import type {AiJobErrorCode} from '../api/AiJobError';
import type {ApiErrorCode} from '../api/errors';
import {type AiEditChoice, getChosenEdit} from '../catalog/aiEdits';
import type {AiResult} from '../project/aiResult';
import type {FailureCause} from '../project/pendingJob';
import type {AiJobPhase, AiJobRun} from '../store/aiJobStore';
import {type ErrorMessage, getMessageForCode} from './errorMessages';
import {formatCount, formatWait} from './formatting';

export const AI_JOB_PHASE_NAMES: Record<AiJobPhase, string> = {
  uploading: 'Sending',
  processing: 'Developing',
  downloading: 'Finishing',
};

export const WAITING_FOR_CONNECTION_LABEL = 'Waiting for a connection';

const REFUND_DETAIL = 'Your photo is unchanged and your credits are back.';
const NO_CHARGE_DETAIL = 'Your photo is unchanged and no credits were spent.';

const FAILURE_MESSAGES: Partial<Record<string, ErrorMessage>> = {
  refused: {title: "This edit couldn't be made for this photo", detail: REFUND_DETAIL},
  model_error: {title: "That edit didn't work", detail: REFUND_DETAIL},
  job_timeout: {title: 'That edit took too long', detail: REFUND_DETAIL},
  result_expired: {title: 'That result has expired', detail: REFUND_DETAIL},
  sent_result_expired: {
    title: 'That result has expired',
    detail: 'Contact support with the id in About, and we will return the credits.',
  },
  owner_changed: {
    title: 'Your sign-in changed during that edit',
    detail: 'Your photo is unchanged. The credits come back in about a day.',
  },
  account_deleted: {
    title: 'That edit was deleted with your account',
    detail: "Your photo is unchanged. The credits were deleted too, so they can't be returned.",
  },
  unknown_job: {title: "That edit didn't reach us", detail: NO_CHARGE_DETAIL},
  connection_lost: {
    title: 'The connection dropped',
    detail: 'Once it is back, you get either the result or your credits.',
  },
  download_failed: {
    title: "Your result is ready, but didn't download",
    detail: "Retrying costs nothing. If it hasn't arrived after 24 hours, your credits come back.",
  },
  result_storage_full: {
    title: 'Your storage is full',
    detail: 'Free up some space for your result. Retrying costs nothing.',
  },
  cancellation_unsent: {
    title: "Can't reach the server",
    detail: "This edit wasn't sent. The one you cancelled is refunded once we reconnect.",
  },
  consent_required: {
    title: 'AI sharing is off',
    detail: 'Nothing was sent and no credits were spent.',
  },
  cost_changed: {
    title: 'The price of this edit has changed',
    detail: 'No credits were spent. Update Safelight to see the new price.',
  },
  server_busy: {title: 'The darkroom is busy', detail: 'No credits were spent.'},
  ai_paused: {title: 'AI edits are paused', detail: 'No credits were spent. Try again later.'},
  job_limit_reached: {
    title: "You've reached today's limit of AI edits",
    detail: 'No credits were spent.',
  },
  owner_blocked: {
    title: 'AI edits are blocked for you',
    detail: 'No credits were spent. Contact support with the id in About.',
  },
} satisfies Record<AiJobErrorCode, ErrorMessage> & Partial<Record<ApiErrorCode, ErrorMessage>>;

/** The detail states the credit outcome. An unlisted code is a failure before the job's creation. */
export function describeJobFailure({errorCode, retryAfterSeconds}: FailureCause): ErrorMessage {
  const {title, detail} = FAILURE_MESSAGES[errorCode] ?? {
    title: getMessageForCode(errorCode).title,
    detail: NO_CHARGE_DETAIL,
  };
  return {
    title,
    detail: retryAfterSeconds ? `${detail} Try again in ${formatWait(retryAfterSeconds)}.` : detail,
  };
}

/** The step of a running job, as in "Developing". */
export function describeRunPhase({phase, isWaitingForConnection}: AiJobRun): string {
  return isWaitingForConnection ? WAITING_FOR_CONNECTION_LABEL : AI_JOB_PHASE_NAMES[phase];
}

/** "Movie Still on 3 photos costs 6 credits." */
export function describeEditCost(
  edit: AiEditChoice,
  photoCount: number,
  verb: 'costs' | 'needs',
): string {
  const {name, cost} = getChosenEdit(edit);
  const subject = photoCount > 1 ? `${name} on ${photoCount} photos` : name;
  return `${subject} ${verb} ${formatCount(cost * photoCount, 'credit')}.`;
}

/** "Take 2" for one of several results of the same edit, and otherwise null. */
export function describeTake(results: AiResult[], result: AiResult): string | null {
  const takes = results.filter(other => isEqual(other.edit, result.edit));
  return takes.length > 1 ? `Take ${takes.indexOf(result) + 1}` : null;
}

export function getResultName(result: AiResult | undefined): string {
  return result ? getChosenEdit(result.edit).name : 'Original';
}
