import {Router, type Request, type RequestHandler} from 'express';
import {authenticateOwner} from '../accounts/authentication.js';
import type {Dependencies} from '../dependencies.js';
import {parseInput, parseOptionalBody} from '../http/parseInput.js';
import {createUnknownCancelLimit, createWriteLimit} from '../http/requestLimits.js';
import {checkJobRequest, createJob} from './createJob.js';
import {getUploadByteCount, receiveUpload, sendJpeg} from './imageTransfer.js';
import {
  cancelRequestSchema,
  createJobHeadersSchema,
  jobParamsSchema,
  reportRequestSchema,
} from './schemas.js';
import {
  cancelJob,
  confirmResult,
  downloadResult,
  getJob,
  getResultByteCount,
  isKnownJobId,
  reportJob,
  type JobReference,
} from './service.js';
import {TransferLimiter} from './transferLimiter.js';

export function createAiJobRoutes(dependencies: Dependencies): Router {
  const {pool} = dependencies;
  const limitWrites = createWriteLimit(dependencies);
  const limitUnknownCancels = createUnknownCancelLimit(dependencies);
  const transferLimiter = new TransferLimiter();
  const router = Router();

  async function parseJobReference(request: Request): Promise<JobReference> {
    const owner = await authenticateOwner(pool, request);
    return {owner, jobId: parseInput(jobParamsSchema, request.params).id};
  }

  const limitCancels: RequestHandler = async (request, response, next) => {
    const {id} = parseInput(jobParamsSchema, request.params);
    return (await isKnownJobId(dependencies, id))
      ? next()
      : limitUnknownCancels(request, response, next);
  };

  router.post('/ai/jobs', limitWrites, async (request, response) => {
    const owner = await authenticateOwner(pool, request);
    const headers = {'Idempotency-Key': request.get('Idempotency-Key')};
    const jobId = parseInput(createJobHeadersSchema, headers)['Idempotency-Key'];
    const existingJob = await checkJobRequest(dependencies, {owner, jobId});
    if (existingJob) {
      response.status(202).json(existingJob);
      return;
    }
    const byteCount = getUploadByteCount(request);
    await transferLimiter.run({ownerId: owner.id, byteCount, response}, async () => {
      const upload = await receiveUpload(request, response);
      response.status(202).json(await createJob(dependencies, {owner, jobId}, upload));
    });
  });

  router.get('/ai/jobs/:id', async (request, response) => {
    response.json(await getJob(dependencies, await parseJobReference(request)));
  });

  router.post('/ai/jobs/:id/cancel', limitWrites, limitCancels, async (request, response) => {
    const reference = await parseJobReference(request);
    const options = parseOptionalBody(cancelRequestSchema, request);
    response.json(await cancelJob(dependencies, reference, options));
  });

  router.get('/ai/jobs/:id/result', async (request, response) => {
    const {owner, jobId} = await parseJobReference(request);
    const byteCount = await getResultByteCount(dependencies, {owner, jobId});
    await transferLimiter.run({ownerId: owner.id, byteCount, response}, () =>
      downloadResult(dependencies, jobId, jpeg => sendJpeg(response, jpeg)),
    );
  });

  router.delete('/ai/jobs/:id/result', async (request, response) => {
    await confirmResult(dependencies, await parseJobReference(request));
    response.sendStatus(204);
  });

  router.post('/ai/jobs/:id/report', limitWrites, async (request, response) => {
    const reference = await parseJobReference(request);
    const {reason} = parseInput(reportRequestSchema, request.body);
    await reportJob(dependencies, reference, reason);
    response.sendStatus(204);
  });

  return router;
}
