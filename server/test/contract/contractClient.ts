import {randomUUID} from 'node:crypto';

type ModelOutcome = 'success' | 'error' | 'refused' | 'hang';
type JsonObject = Record<string, unknown>;

/** An implementation of the job routes, with one owner who has 20 credits. */
export interface ContractTarget {
  image: Blob;
  sendRequest(path: string, request: RequestInit): Promise<Response>;
  setNextOutcome(outcome: ModelOutcome): void;
  /** Resolves once the model has answered for `jobId`, or has begun to hang. */
  waitForModel(jobId: string, outcome: ModelOutcome): Promise<void>;
  /** Has the effect of 90 s passing. */
  passDeadline(): Promise<void>;
  /** Has the effect of 24 hours passing. `jobIds` are all of the owner's jobs. */
  expireResults(jobIds: string[]): Promise<void>;
}

/** Methods resolve to the JSON body, also of an error, or else to the HTTP status. */
export class ContractClient {
  constructor(readonly target: ContractTarget) {}

  createJobId(): string {
    return randomUUID();
  }

  postJob(jobId: string, fields: Record<string, string> = {}): Promise<JsonObject> {
    const body = new FormData();
    for (const [name, value] of Object.entries({editId: 'movie-still', ...fields})) {
      body.append(name, value);
    }
    body.append('image', this.target.image);
    return this.fetchJson('/ai/jobs', {method: 'POST', headers: {'Idempotency-Key': jobId}, body});
  }

  /** Returns the job id. */
  async startJob(outcome: ModelOutcome, fields?: Record<string, string>): Promise<string> {
    const jobId = this.createJobId();
    this.target.setNextOutcome(outcome);
    await this.postJob(jobId, fields);
    await this.target.waitForModel(jobId, outcome);
    return jobId;
  }

  startSucceededJobs(jobCount: number): Promise<string[]> {
    return Promise.all(Array.from({length: jobCount}, () => this.startJob('success')));
  }

  getJob(jobId: string): Promise<JsonObject> {
    return this.fetchJson(`/ai/jobs/${jobId}`, {});
  }

  cancelJob(jobId: string, options?: {discardResult: boolean}): Promise<JsonObject> {
    const content = options && {
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(options),
    };
    return this.fetchJson(`/ai/jobs/${jobId}/cancel`, {method: 'POST', ...content});
  }

  downloadResult(jobId: string): Promise<number> {
    return this.fetchStatus(`/ai/jobs/${jobId}/result`, {});
  }

  confirmResult(jobId: string): Promise<number> {
    return this.fetchStatus(`/ai/jobs/${jobId}/result`, {method: 'DELETE'});
  }

  async getBalance(): Promise<unknown> {
    return (await this.fetchJson('/credits', {})).balance;
  }

  private async fetchJson(path: string, request: RequestInit): Promise<JsonObject> {
    return (await (await this.target.sendRequest(path, request)).json()) as JsonObject;
  }

  private async fetchStatus(path: string, request: RequestInit): Promise<number> {
    const response = await this.target.sendRequest(path, request);
    await response.arrayBuffer();
    return response.status;
  }
}
