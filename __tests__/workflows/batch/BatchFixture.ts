import {type BatchItemStatus, listItemIds} from '../../../src/project/batch';
import {NO_ADJUST} from '../../../src/project/colorParams';
import type {EditPreset} from '../../../src/project/editPreset';
import {createFrame} from '../../../src/project/frameParams';
import type {SourcePhoto} from '../../../src/services/imaging';
import {getBatch} from '../../../src/workflows/batch/batchState';
import {createBatch} from '../../../src/workflows/batch/createBatch';
import {runBatch} from '../../../src/workflows/batch/runBatch';
import {grantAiConsent} from '../../../src/workflows/consent';
import {FakeJobApi} from '../../support/FakeJobApi';
import type {FakeServer} from '../../support/FakeServer';
import {createSourcePhotos} from '../../support/photoFiles';
import {POLL_ROUTE} from '../../support/routes';
import {createTestContext, relaunchApp, type TestContext} from '../../support/testContext';

const WAIT_TIMEOUT_MS = 30_000;

/** The server's deadline, the app's grace period and one poll. */
export const JOB_TIMEOUT_MS = 102_000;

export const FREE_PRESET: EditPreset = {
  aestheticId: null,
  filter: {filterId: 'sepia', strength: 100, grain: 0, isGrainCustom: false},
  adjust: NO_ADJUST,
  frame: createFrame('none'),
  cropRatio: '1:1',
};
const AI_PRESET: EditPreset = {...FREE_PRESET, aestheticId: 'movie-still'};

/** Lets real I/O run until `predicate`, and does not advance the fake clock. */
export async function waitUntil(predicate: () => boolean): Promise<void> {
  const deadlineMs = jest.getRealSystemTime() + WAIT_TIMEOUT_MS;
  while (!predicate()) {
    if (jest.getRealSystemTime() > deadlineMs) {
      throw new Error(`condition ${predicate} was not met within ${WAIT_TIMEOUT_MS} ms`);
    }
    await new Promise<void>(resolve => setImmediate(resolve));
  }
}

/** A device that has consent and 20 credits. Each photo is a 120 × 80 quadrant image. */
export class BatchFixture {
  readonly context: TestContext;
  readonly jobApi: FakeJobApi;
  readonly server: FakeServer;

  private constructor(context: TestContext, jobApi: FakeJobApi) {
    this.context = context;
    this.jobApi = jobApi;
    this.server = context.services.server;
  }

  static async create(): Promise<BatchFixture> {
    const context = await createTestContext();
    const fixture = new BatchFixture(context, new FakeJobApi(context.services.server));
    fixture.server.balance = 20;
    await grantAiConsent(context);
    return fixture;
  }

  /** Needs the fake clock, because a kill also ends the polling of the previous launch. */
  async relaunchApp(): Promise<BatchFixture> {
    jest.clearAllTimers();
    return new BatchFixture(await relaunchApp(this.context), this.jobApi);
  }

  importPhotos(photos: SourcePhoto[], preset = AI_PRESET): Promise<void> {
    return createBatch(this.context, {preset, name: null, sourceProjectId: null}, photos);
  }

  async createBatch(photoCount: number, preset?: EditPreset): Promise<void> {
    await this.importPhotos(await createSourcePhotos(this.context.services, photoCount), preset);
  }

  runItems(status: BatchItemStatus = 'imported'): Promise<void> {
    return runBatch(this.context, this.listItemIds(status));
  }

  /** Resolves while three jobs hang and the other items wait. */
  async startHangingBatch(photoCount = 4): Promise<{completion: Promise<void>}> {
    await this.createBatch(photoCount);
    this.jobApi.queueOutcomes('hang', 'hang', 'hang');
    const completion = this.runItems();
    await waitUntil(() => this.server.requestLog.filter(route => route === POLL_ROUTE).length >= 3);
    await waitUntil(() => this.context.enqueueImageTask.activeCount === 0);
    await jest.advanceTimersByTimeAsync(0);
    return {completion};
  }

  finishRunningJobs(): void {
    this.jobApi.uploads.forEach(({jobId}) => this.jobApi.finishJob(jobId, 'success'));
  }

  listItemIds(status: BatchItemStatus): string[] {
    return listItemIds(getBatch(this.context), [status]);
  }

  listStatuses(): BatchItemStatus[] | undefined {
    return getBatch(this.context)?.items.map(item => item.status);
  }

  getTotals(): {balance: number; savedCount: number; draftCount: number} {
    const {savedIds, draftIds} = this.context.stores.projects.index.getState();
    return {
      balance: this.server.balance,
      savedCount: savedIds.length,
      draftCount: draftIds.length,
    };
  }
}
