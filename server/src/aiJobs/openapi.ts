import type {RouteConfig} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  describeRateLimit,
  OWNER_SECURITY,
} from '../http/openapi.js';
import {
  aiJobSchema,
  cancelRequestSchema,
  createJobFieldsSchema,
  createJobHeadersSchema,
  jobParamsSchema,
  reportRequestSchema,
} from './schemas.js';

const jpegSchema = z.string().meta({format: 'binary'});

const uploadSchema = z.object({
  ...createJobFieldsSchema.shape,
  image: jpegSchema.meta({format: 'binary', description: 'A JPEG of at most 2048 px and 10 MB.'}),
});

const jobLookupErrors = {401: describeErrors('invalid_token'), 404: describeErrors('not_found')};

export const aiJobOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/ai/jobs',
    operationId: 'createAiJob',
    summary: 'Reserve the cost of an edit and queue it',
    description:
      'Idempotency-Key becomes the jobId. A repeated key returns the same job. ' +
      "variantId defaults to the edit's first variant. No error response charges anything.",
    security: OWNER_SECURITY,
    request: {
      headers: createJobHeadersSchema,
      body: {required: true, content: {'multipart/form-data': {schema: uploadSchema}}},
    },
    responses: {
      202: describeJsonResponse('The job.', aiJobSchema),
      400: describeErrors('invalid_request', 'invalid_image'),
      401: describeErrors('invalid_token'),
      402: describeErrors('insufficient_credits'),
      403: describeErrors('owner_blocked'),
      409: describeErrors('idempotency_key_conflict', 'cost_changed'),
      413: describeErrors('image_too_large'),
      429: describeRateLimit('job_limit_reached'),
      503: describeErrors('server_busy', 'ai_paused'),
    },
  },
  {
    method: 'get',
    path: '/ai/jobs/{id}',
    operationId: 'getAiJob',
    summary: 'Read a job',
    security: OWNER_SECURITY,
    request: {params: jobParamsSchema},
    responses: {200: describeJsonResponse('The job.', aiJobSchema), ...jobLookupErrors},
  },
  {
    method: 'post',
    path: '/ai/jobs/{id}/cancel',
    operationId: 'cancelAiJob',
    summary: 'Cancel a job and refund its cost',
    description:
      'A finished job keeps its status, unless discardResult applies. An unknown id is recorded as cancelled.',
    security: OWNER_SECURITY,
    request: {
      params: jobParamsSchema,
      body: {...describeJsonBody(cancelRequestSchema), required: false},
    },
    responses: {
      200: describeJsonResponse('The job with its final status.', aiJobSchema),
      ...jobLookupErrors,
      429: describeRateLimit(),
    },
  },
  {
    method: 'get',
    path: '/ai/jobs/{id}/result',
    operationId: 'getAiJobResult',
    summary: 'Download the result',
    security: OWNER_SECURITY,
    request: {params: jobParamsSchema},
    responses: {
      200: {description: 'The result.', content: {'image/jpeg': {schema: jpegSchema}}},
      ...jobLookupErrors,
      503: describeErrors('server_busy'),
    },
  },
  {
    method: 'delete',
    path: '/ai/jobs/{id}/result',
    operationId: 'deleteAiJobResult',
    summary: 'Confirm that the result is stored, and delete it',
    description: 'Makes the charge final. A job that was already refunded stays refunded.',
    security: OWNER_SECURITY,
    request: {params: jobParamsSchema},
    responses: {204: {description: 'No result is stored.'}, ...jobLookupErrors},
  },
  {
    method: 'post',
    path: '/ai/jobs/{id}/report',
    operationId: 'reportAiJob',
    summary: 'Report a result to the operator',
    security: OWNER_SECURITY,
    request: {params: jobParamsSchema, body: describeJsonBody(reportRequestSchema)},
    responses: {
      204: {description: 'The report is recorded.'},
      ...jobLookupErrors,
      429: describeRateLimit(),
    },
  },
];
