import {randomUUID} from 'node:crypto';
import type {AiJob, JobStatus} from '../../src/aiJobs/schemas.js';
import type {Balance, LedgerPage} from '../../src/credits/schemas.js';
import {errorResponseSchema, type ErrorCode} from '../../src/http/schemas.js';
import type {Store} from '../../src/purchases/schemas.js';
import {SMALL_JPEG} from './images.js';
import {waitUntil} from './waitUntil.js';

export interface ApiResponse<Body = unknown> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for other content. */
  body: Body;
  /** The fields of an error response. */
  code?: ErrorCode;
  message?: string;
  retryAfterSeconds?: number;
}

interface JobRequest {
  jobId?: string;
  editId?: string;
  variantId?: string;
  expectedCost?: number | string;
  image?: Buffer;
}

export function getSuccessBody<Body>({status, body, code, message}: ApiResponse<Body>): Body {
  if (status >= 400) {
    throw new Error(`request failed with status ${status} and code ${code}: ${message}`);
  }
  return body;
}

/** One device. Methods named `post…` and `send…` return errors; the others throw them. */
export class ApiClient {
  token: string | undefined;

  constructor(
    readonly baseUrl: string,
    readonly deviceId: string = randomUUID(),
  ) {}

  async sendRequest<Body>(
    method: string,
    path: string,
    {headers, body}: {headers?: Record<string, string>; body?: RequestInit['body']} = {},
  ): Promise<ApiResponse<Body>> {
    const authorization = this.token ? {Authorization: `Bearer ${this.token}`} : undefined;
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {'X-Device-Id': this.deviceId, ...authorization, ...headers},
      body,
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    const error = response.ok ? undefined : errorResponseSchema.parse(content).error;
    return {status: response.status, headers: response.headers, body: content as Body, ...error};
  }

  sendJson<Body>(method: string, path: string, body: unknown): Promise<ApiResponse<Body>> {
    const headers = {'Content-Type': 'application/json'};
    return this.sendRequest(method, path, {headers, body: JSON.stringify(body)});
  }

  postReceipt(receipt: string, store: Store = 'app_store'): Promise<ApiResponse<Balance>> {
    return this.sendJson('POST', '/credits/purchase', {store, packId: 'credits_20', receipt});
  }

  postJob({
    jobId = randomUUID(),
    editId = 'movie-still',
    image = SMALL_JPEG,
    ...optionalFields
  }: JobRequest = {}): Promise<ApiResponse<AiJob>> {
    const body = new FormData();
    body.set('editId', editId);
    for (const [name, value] of Object.entries(optionalFields)) {
      body.set(name, `${value}`);
    }
    body.set('image', new Blob([image], {type: 'image/jpeg'}), 'upload.jpg');
    return this.sendRequest('POST', '/ai/jobs', {headers: {'Idempotency-Key': jobId}, body});
  }

  async getBalance(): Promise<number> {
    return getSuccessBody(await this.sendRequest<Balance>('GET', '/credits')).balance;
  }

  async getLedgerPage(cursor: string | null = null): Promise<LedgerPage> {
    return getSuccessBody(await this.sendRequest('GET', `/credits/entries?cursor=${cursor ?? ''}`));
  }

  async mergeDevice(): Promise<Balance> {
    return getSuccessBody(await this.sendRequest('POST', '/auth/merge'));
  }

  /** Returns the job id. The default edit costs 2 credits. */
  async createJob(request?: JobRequest): Promise<string> {
    return getSuccessBody(await this.postJob(request)).jobId;
  }

  /** Creates a job and waits until it has succeeded. */
  async runJob(request?: JobRequest): Promise<string> {
    return (await this.waitForJobStatus(await this.createJob(request), 'succeeded')).jobId;
  }

  async getJob(jobId: string): Promise<AiJob> {
    return getSuccessBody(await this.sendRequest('GET', `/ai/jobs/${jobId}`));
  }

  async cancelJob(jobId: string): Promise<AiJob> {
    return getSuccessBody(await this.sendRequest('POST', `/ai/jobs/${jobId}/cancel`));
  }

  async discardJob(jobId: string): Promise<AiJob> {
    const body = {discardResult: true};
    return getSuccessBody(await this.sendJson('POST', `/ai/jobs/${jobId}/cancel`, body));
  }

  async downloadResult(jobId: string): Promise<Buffer> {
    return getSuccessBody(await this.sendRequest('GET', `/ai/jobs/${jobId}/result`));
  }

  async deleteResult(jobId: string): Promise<void> {
    getSuccessBody(await this.sendRequest('DELETE', `/ai/jobs/${jobId}/result`));
  }

  waitForJobStatus(jobId: string, status: JobStatus): Promise<AiJob> {
    return waitUntil(`job ${jobId} is ${status}`, async () => {
      const job = await this.getJob(jobId);
      return job.status === status && job;
    });
  }
}
