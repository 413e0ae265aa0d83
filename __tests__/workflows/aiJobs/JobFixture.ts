import type {AiEditId} from '../../../src/catalog/aiEditIds';
import {createDefaultChoice} from '../../../src/catalog/aiEdits';
import type {Project} from '../../../src/project/project';
import {type AiJobOutcome, findForegroundRun} from '../../../src/store/aiJobStore';
import {describeJobFailure} from '../../../src/text/aiJobText';
import type {ErrorMessage} from '../../../src/text/errorMessages';
import {runAiJob} from '../../../src/workflows/aiJobs/runAiJob';
import {grantAiConsent} from '../../../src/workflows/consent';
import {selectProjectResult} from '../../../src/workflows/projects/selectProjectResult';
import {FakeJobApi} from '../../support/FakeJobApi';
import type {FakeServer} from '../../support/FakeServer';
import {blockResponses, dropRequests} from '../../support/faults';
import {getQuadrantColors} from '../../support/pixels';
import {DOWNLOAD_ROUTE, POLL_ROUTE} from '../../support/routes';
import {
  createTestContext,
  importTestPhoto,
  readBitmap,
  relaunchApp,
  type TestContext,
} from '../../support/testContext';

/** The server's balance, and the colour of the top left quadrant of the project's base. */
interface BalanceAndBase {
  balance: number;
  baseColor: number[] | undefined;
}

export const UNCHARGED_SOURCE: BalanceAndBase = {balance: 20, baseColor: [255, 0, 0]};
export const CHARGED_SOURCE: BalanceAndBase = {balance: 18, baseColor: [255, 0, 0]};
export const CHARGED_RESULT: BalanceAndBase = {balance: 18, baseColor: [0, 255, 255]};

/** One project on a device that has consent and 20 credits. The default edit costs 2. */
export class JobFixture {
  readonly context: TestContext;
  readonly server: FakeServer;
  readonly jobApi: FakeJobApi;
  readonly projectId: string;

  private constructor(context: TestContext, jobApi: FakeJobApi, projectId: string) {
    this.context = context;
    this.server = context.services.server;
    this.jobApi = jobApi;
    this.projectId = projectId;
  }

  static async create(photoFile?: Buffer): Promise<JobFixture> {
    const context = await createTestContext();
    context.services.server.balance = 20;
    await grantAiConsent(context);
    const projectId = await importTestPhoto(context, photoFile);
    return new JobFixture(context, new FakeJobApi(context.services.server), projectId);
  }

  /** Needs the fake clock: a kill also ends the timers and the requests of the previous launch. */
  async relaunchApp(): Promise<JobFixture> {
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
    this.context.services.sendRequest = () => new Promise(() => {});
    return new JobFixture(await relaunchApp(this.context), this.jobApi, this.projectId);
  }

  runJob(editId: AiEditId = 'movie-still'): Promise<AiJobOutcome> {
    return runAiJob(this.context, this.projectId, createDefaultChoice(editId));
  }

  /** Starts a job that does not end by itself, and resolves after its first poll. */
  async startHangingJob(): Promise<{jobId: string; outcome: Promise<AiJobOutcome>}> {
    this.jobApi.queueOutcomes('hang');
    const poll = blockResponses(this.server, POLL_ROUTE);
    const outcome = this.runJob();
    await poll.requestHandled;
    poll.releaseResponses();
    await jest.advanceTimersByTimeAsync(0);
    return {jobId: this.getLastJobId(), outcome};
  }

  /** Leaves a paid result on the server, with a network that works again. */
  async runJobWithFailedDownload(editId?: AiEditId): Promise<void> {
    const restoreRoute = dropRequests(this.server, DOWNLOAD_ROUTE);
    await this.runJob(editId);
    restoreRoute();
  }

  /** An index of -1 selects the source photo. */
  async selectResult(resultIndex: number): Promise<void> {
    const project = await this.getProject();
    await selectProjectResult(this.context, project.id, project.aiResults[resultIndex]);
  }

  getLastJobId(): string {
    return this.jobApi.uploads.at(-1)!.jobId;
  }

  getProject(): Promise<Project> {
    return this.context.stores.projects.getProject(this.projectId);
  }

  async getBalanceAndBase(): Promise<BalanceAndBase> {
    const base = await readBitmap(this.context, (await this.getProject()).baseUri);
    return {balance: this.server.balance, baseColor: getQuadrantColors(base)[0]};
  }

  getFailureMessage(): ErrorMessage | undefined {
    const failure = this.context.stores.projects.findLoadedProject(this.projectId)?.jobFailure;
    return failure ? describeJobFailure(failure) : undefined;
  }

  isProgressVisible(): boolean {
    return findForegroundRun(this.context.stores.aiJobs.getState(), this.projectId) !== undefined;
  }

  countRequests(route: string): number {
    return this.server.requestLog.filter(loggedRoute => loggedRoute === route).length;
  }

  listFileNames(): string[] {
    const paths = [...this.context.services.fileStorage.fileByPath.keys()];
    return paths.map(path => path.replace(`projects/${this.projectId}/`, ''));
  }
}
