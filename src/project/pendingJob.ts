import {z} from 'zod/v3';
import {aiEditChoiceSchema, aiRequestSchema} from './aiResult';
import type {Size} from './geometry';

const jobFieldsSchema = aiRequestSchema.extend({
  startedAt: z.string().datetime(),
  /** The history's revision when the job began, or null when its result must not apply itself. */
  revision: z.string().nullable(),
  /** True once a response has shown that the server has the job, and so has reserved its cost. */
  isAccepted: z.boolean().optional(),
});

/** An AI job that still needs a request. It is persisted before the upload. */
export const pendingJobSchema = z.discriminatedUnion('status', [
  jobFieldsSchema.extend({status: z.enum(['running', 'cancelling', 'confirming'])}),
  jobFieldsSchema.extend({status: z.literal('downloading'), resultUrl: z.string()}),
]);

export type PendingJob = z.infer<typeof pendingJobSchema>;

export const jobFailureSchema = z.object({
  jobId: z.string(),
  edit: aiEditChoiceSchema,
  errorCode: z.string(),
  /** The wait that the server asked for. */
  retryAfterSeconds: z.number().optional(),
});

export type JobFailure = z.infer<typeof jobFailureSchema>;

export type FailureCause = Pick<JobFailure, 'errorCode' | 'retryAfterSeconds'>;

export type JobEvent =
  | {type: 'accepted'}
  | {type: 'succeeded'; resultUrl: string}
  | {type: 'resultStored'; path: string; size: Size}
  /** The user cancels without a `cause`. The app cancels with one. */
  | {type: 'cancelRequested'; cause?: FailureCause}
  /** The server needs no further request. */
  | {type: 'ended'; cause?: FailureCause};

/** Returns null for a job that has ended, and `job` for an event that its status ignores. */
export function transitionJob(job: PendingJob, event: JobEvent): PendingJob | null {
  switch (event.type) {
    case 'accepted':
      return {...job, isAccepted: true};
    case 'succeeded':
      return job.status === 'running'
        ? {...job, status: 'downloading', resultUrl: event.resultUrl}
        : job;
    case 'cancelRequested':
      return job.status === 'running' ? {...job, status: 'cancelling'} : job;
    case 'resultStored':
      return {...job, status: 'confirming'};
    case 'ended':
      return null;
  }
}

/** True while the job can still deliver a result at no further cost. */
export function isAwaitingResult({status}: PendingJob): boolean {
  return status === 'running' || status === 'downloading';
}
