import sharp from 'sharp';
import type {AiJob} from '../../src/api/apiClient';
import type {AiEditId} from '../../src/catalog/aiEditIds';
import {getAiEdit} from '../../src/catalog/aiEdits';
import {createErrorResponse, type FakeServer} from './FakeServer';
import {CANCEL_ROUTE, CONFIRM_ROUTE, CREATE_ROUTE, DOWNLOAD_ROUTE, POLL_ROUTE} from './routes';

type FinalOutcome = 'success' | 'error' | 'refused' | 'timeout';
type JobOutcome = FinalOutcome | 'hang';

const JOB_DEADLINE_MS = 90_000;

interface ReceivedUpload {
  jobId: string;
  editId: AiEditId;
  variantId: string | undefined;
  expectedCost: number | undefined;
  image: Buffer;
  fieldNames: string[];
}

/** React Native's FormData type lacks the readers that Node's implementation has. */
type ParsedForm = Map<string, unknown>;

async function readUpload(request: Request): Promise<ReceivedUpload> {
  const form = (await request.formData()) as FormData & ParsedForm;
  return {
    jobId: request.headers.get('Idempotency-Key')!,
    editId: form.get('editId') as AiEditId,
    variantId: form.has('variantId') ? String(form.get('variantId')) : undefined,
    expectedCost: form.has('expectedCost') ? Number(form.get('expectedCost')) : undefined,
    image: Buffer.from(await new Response(form.get('image') as Blob).arrayBuffer()),
    fieldNames: [...form.keys()],
  };
}

/**
 * Installs the job routes on `server`, and spends from and refunds to `server.balance`. A job ends
 * before its first poll unless its outcome is `hang`. A result is the negative of the upload.
 */
export class FakeJobApi {
  /** Every upload that arrived, also a repeated or a rejected one. */
  readonly uploads: ReceivedUpload[] = [];
  readonly jobById = new Map<string, AiJob>();
  readonly resultByJobId = new Map<string, Buffer>();
  /** How many results that were sent but never confirmed are refunded. */
  sentResultRefundLimit = 6;
  private readonly deadlineMsByJobId = new Map<string, number>();
  private readonly downloadedJobIds = new Set<string>();
  private sentResultRefundCount = 0;
  private readonly queuedOutcomes: JobOutcome[] = [];
  private readonly server: FakeServer;

  constructor(server: FakeServer) {
    this.server = server;
    server.setRoute(CREATE_ROUTE, request => this.createJob(request));
    server.setRoute(CANCEL_ROUTE, (request, jobId) => this.cancelJob(request, jobId));
    server.setRoute(POLL_ROUTE, (_request, jobId) => this.getJob(jobId));
    server.setRoute(DOWNLOAD_ROUTE, (_request, jobId) => this.downloadResult(jobId));
    server.setRoute(CONFIRM_ROUTE, (_request, jobId) => this.confirmResult(jobId));
  }

  /** Sets the outcomes of the next jobs, in order. A job with no queued outcome succeeds. */
  queueOutcomes(...outcomes: JobOutcome[]): void {
    this.queuedOutcomes.push(...outcomes);
  }

  /** Ends a running job. Does nothing to a job that has already ended. */
  finishJob(jobId: string, outcome: FinalOutcome): void {
    if (this.jobById.get(jobId)?.status !== 'running') {
      return;
    }
    if (outcome === 'success') {
      this.updateJob(jobId, {
        status: 'succeeded',
        resultUrl: `/ai/jobs/${jobId}/result`,
        timeLeftMs: null,
      });
    } else {
      this.refundJob(jobId, 'failed', outcome === 'error' ? 'model_error' : outcome);
    }
  }

  /** Acts as 24 hours without a confirmation: deletes the result, and refunds it up to the limit. */
  expireResult(jobId: string): void {
    if (!this.jobById.get(jobId)?.resultUrl) {
      return;
    }
    const isSent = this.downloadedJobIds.has(jobId);
    if (isSent && this.sentResultRefundCount >= this.sentResultRefundLimit) {
      this.updateJob(jobId, {resultUrl: null});
      return;
    }
    this.sentResultRefundCount += isSent ? 1 : 0;
    this.refundJob(jobId, 'failed', 'result_expired');
  }

  private async createJob(request: Request): Promise<AiJob | Response> {
    const upload = await readUpload(request);
    const result = await sharp(upload.image).negate().jpeg({quality: 92}).toBuffer();
    const {jobId, editId, expectedCost} = upload;
    const {cost} = getAiEdit(editId);
    this.uploads.push(upload);
    if (this.jobById.has(jobId)) {
      return this.getJob(jobId);
    }
    // At a balance of 0, the server answers before it reads expectedCost.
    if (this.server.balance > 0 && expectedCost !== undefined && expectedCost !== cost) {
      return createErrorResponse(409, 'cost_changed');
    }
    if (this.server.balance < cost) {
      return createErrorResponse(402, 'insufficient_credits');
    }
    const job: AiJob = {
      jobId,
      editId,
      status: 'running',
      cost,
      error: null,
      resultUrl: null,
      timeLeftMs: JOB_DEADLINE_MS,
    };
    this.deadlineMsByJobId.set(jobId, Date.now() + JOB_DEADLINE_MS);
    this.server.balance -= cost;
    this.jobById.set(jobId, job);
    this.resultByJobId.set(jobId, result);
    const outcome = this.queuedOutcomes.shift() ?? 'success';
    if (outcome !== 'hang') {
      this.finishJob(jobId, outcome);
    }
    return job;
  }

  /** Fails and refunds a running job that is past its deadline. */
  private getJob(jobId: string): AiJob | Response {
    const deadlineMs = this.deadlineMsByJobId.get(jobId);
    if (deadlineMs !== undefined && this.jobById.get(jobId)?.status === 'running') {
      this.updateJob(jobId, {timeLeftMs: deadlineMs - Date.now()});
      if (deadlineMs <= Date.now()) {
        this.finishJob(jobId, 'timeout');
      }
    }
    return this.jobById.get(jobId) ?? createErrorResponse(404, 'not_found');
  }

  private async cancelJob(request: Request, jobId: string): Promise<AiJob | undefined> {
    const {discardResult}: {discardResult?: boolean} = JSON.parse((await request.text()) || '{}');
    const job = this.jobById.get(jobId);
    const canDiscard = discardResult && job?.resultUrl && !this.downloadedJobIds.has(jobId);
    if (!job) {
      const fields = {editId: null, cost: 0, error: null, resultUrl: null, timeLeftMs: null};
      this.jobById.set(jobId, {...fields, jobId, status: 'cancelled'});
    } else if (job.status === 'running' || canDiscard) {
      this.refundJob(jobId, 'cancelled', null);
    }
    return this.jobById.get(jobId);
  }

  private confirmResult(jobId: string): Response | undefined {
    if (!this.jobById.has(jobId)) {
      return createErrorResponse(404, 'not_found');
    }
    this.updateJob(jobId, {resultUrl: null});
    return undefined;
  }

  private downloadResult(jobId: string): Response {
    if (!this.jobById.get(jobId)?.resultUrl) {
      return createErrorResponse(404, 'not_found');
    }
    this.downloadedJobIds.add(jobId);
    return new Response(this.resultByJobId.get(jobId));
  }

  private refundJob(jobId: string, status: AiJob['status'], error: AiJob['error']): void {
    this.server.balance += this.jobById.get(jobId)!.cost;
    this.updateJob(jobId, {status, error, resultUrl: null, timeLeftMs: null});
  }

  private updateJob(jobId: string, changes: Partial<AiJob>): void {
    this.jobById.set(jobId, {...this.jobById.get(jobId)!, ...changes});
  }
}
