import {type APIRequestContext, expect} from '@playwright/test';

type ModelOutcome = 'success' | 'error' | 'refused' | 'hang';

/** Controls the stand-ins of the server's dev entry. */
export class DevServer {
  private readonly request: APIRequestContext;
  private initialModelRequestCount = 0;

  constructor(request: APIRequestContext) {
    this.request = request;
  }

  async resetModel(): Promise<void> {
    await this.releaseModel();
    await this.queueModelOutcomes();
    this.initialModelRequestCount += await this.getModelRequestCount();
  }

  /** Sets the outcomes of the next model requests. Later requests succeed. */
  async queueModelOutcomes(...outcomes: ModelOutcome[]): Promise<void> {
    await this.request.put('/api/dev/image-model', {data: {latencyMs: 0, outcomes}});
  }

  /** Lets the model requests that hang succeed. */
  async releaseModel(): Promise<void> {
    await this.request.post('/api/dev/image-model/release');
  }

  /** Counts from the start of the test. */
  async getModelRequestCount(): Promise<number> {
    const response = await this.request.get('/api/dev/image-model');
    return (await response.json()).requestCount - this.initialModelRequestCount;
  }

  async waitForModelRequests(expectedCount: number): Promise<void> {
    await expect.poll(() => this.getModelRequestCount()).toBe(expectedCount);
  }

  async getSignInCode(): Promise<string> {
    return (await (await this.request.get('/api/dev/sign-in-code')).json()).code;
  }
}
