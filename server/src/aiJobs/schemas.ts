import {z} from 'zod';
import {listVariantIds} from '../aiEdits/catalog.js';
import {editIdSchema, variantIdSchema} from '../aiEdits/schemas.js';
import {uuidSchema} from '../http/schemas.js';

const jobStatusSchema = z
  .enum(['queued', 'running', 'succeeded', 'failed', 'cancelled'])
  .meta({id: 'AiJobStatus'});

export type JobStatus = z.infer<typeof jobStatusSchema>;

const jobErrorSchema = z
  .enum(['refused', 'model_error', 'timeout', 'result_expired'])
  .meta({id: 'AiJobError'});

export type JobError = z.infer<typeof jobErrorSchema>;

export const aiJobSchema = z
  .object({
    jobId: uuidSchema,
    editId: z
      .union([editIdSchema, z.null()])
      .meta({description: 'Null when the job was cancelled before its upload arrived.'}),
    status: jobStatusSchema,
    cost: z.int().meta({description: 'Refunded when the status is failed or cancelled.'}),
    error: z.union([jobErrorSchema, z.null()]),
    resultUrl: z.string().nullable().meta({description: 'A path, while the result is stored.'}),
    timeLeftMs: z
      .int()
      .nullable()
      .meta({description: 'The time to the deadline, while the job is queued or running.'}),
  })
  .meta({id: 'AiJob'});

export type AiJob = z.infer<typeof aiJobSchema>;

export const jobParamsSchema = z.object({id: uuidSchema});

export const createJobHeadersSchema = z.object({'Idempotency-Key': uuidSchema});

export const createJobFieldsSchema = z
  .object({
    editId: editIdSchema,
    variantId: variantIdSchema.optional(),
    expectedCost: z.coerce
      .number()
      .int()
      .positive()
      .optional()
      .meta({type: 'integer', description: 'The cost that the user saw.'}),
  })
  .refine(({editId, variantId}) => !variantId || listVariantIds(editId).includes(variantId), {
    path: ['variantId'],
    message: 'must be a variant of editId',
  });

export type CreateJobFields = z.infer<typeof createJobFieldsSchema>;

export const cancelRequestSchema = z.object({
  discardResult: z
    .boolean()
    .optional()
    .meta({description: 'Also cancels a succeeded job whose result was never requested.'}),
});

export type CancelRequest = z.infer<typeof cancelRequestSchema>;

const reportReasonSchema = z
  .enum(['offensive', 'sexual', 'changed_identity', 'other'])
  .meta({id: 'ReportReason'});

export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportRequestSchema = z.object({reason: reportReasonSchema});
