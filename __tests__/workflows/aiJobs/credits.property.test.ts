import fc from 'fast-check';
import type {AiEditId} from '../../../src/catalog/aiEditIds';
import {getChosenEdit} from '../../../src/catalog/aiEdits';
import {undoLastOp} from '../../../src/project/history';
import {getSavedEdits} from '../../../src/project/project';
import type {VisibleEdits} from '../../../src/project/visibleEdits';
import type {AiJobRun} from '../../../src/store/aiJobStore';
import {cancelProjectJobs} from '../../../src/workflows/aiJobs/cancelAiJobs';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {changeHistory, commitEdit} from '../../../src/workflows/projects/editProject';
import {markProjectSaved} from '../../../src/workflows/projects/saveProject';
import {PROPERTY_OPTIONS} from '../../project/arbitraries';
import {createWarmthEdit} from '../../support/edits';
import {dropRequests, dropResponses, installFakeClock} from '../../support/faults';
import {createQuadrantJpeg} from '../../support/photoFiles';
import {
  CANCEL_ROUTE,
  CONFIRM_ROUTE,
  CREATE_ROUTE,
  DOWNLOAD_ROUTE,
  POLL_ROUTE,
} from '../../support/routes';
import {JobFixture} from './JobFixture';

const INITIAL_BALANCE = 100;
const JOB_ROUTES = [CREATE_ROUTE, POLL_ROUTE, CANCEL_ROUTE, DOWNLOAD_ROUTE, CONFIRM_ROUTE];

type Step =
  | {type: 'apply'; editId: AiEditId; outcome: 'success' | 'error' | 'hang'}
  | {type: 'cancel' | 'undo' | 'localEdit' | 'save' | 'kill' | 'finishJobs' | 'restoreNetwork'}
  | {type: 'dropRequests' | 'dropResponses'; route: string}
  | {type: 'advanceClock'; durationMs: number};

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('apply'),
      editId: fc.constantFrom('movie-still', 'quiet-luxury', 'hair'),
      outcome: fc.constantFrom('success', 'error', 'hang'),
    }),
  },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'cancel',
        'undo',
        'localEdit',
        'save',
        'kill',
        'finishJobs',
        'restoreNetwork',
      ),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('dropRequests', 'dropResponses'),
      route: fc.constantFrom(...JOB_ROUTES),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('advanceClock'),
      durationMs: fc.constantFrom(2_000, 120_000),
    }),
  },
);

/** One project on one device, across launches and network faults. */
class Simulation {
  private fixture: JobFixture;
  private readonly routeRestorers: (() => void)[] = [];
  private editCount = 0;

  constructor(fixture: JobFixture) {
    this.fixture = fixture;
    fixture.server.balance = INITIAL_BALANCE;
  }

  async runStep(step: Step): Promise<void> {
    const {context, projectId, server, jobApi} = this.fixture;
    await this.fixture.getProject();
    switch (step.type) {
      case 'apply':
        jobApi.queueOutcomes(step.outcome);
        this.fixture.runJob(step.editId);
        break;
      case 'cancel':
        cancelProjectJobs(context, projectId);
        break;
      case 'undo':
        await changeHistory(context, projectId, undoLastOp);
        break;
      case 'localEdit':
        await commitEdit(context, projectId, createWarmthEdit(++this.editCount));
        break;
      case 'save':
        await markProjectSaved(context, projectId);
        break;
      case 'kill':
        this.fixture = await this.fixture.relaunchApp();
        resumePendingJobs(this.fixture.context);
        break;
      case 'finishJobs':
        [...jobApi.jobById.keys()].forEach(jobId => jobApi.finishJob(jobId, 'success'));
        break;
      case 'dropRequests':
        this.routeRestorers.push(dropRequests(server, step.route));
        break;
      case 'dropResponses':
        this.routeRestorers.push(dropResponses(server, step.route, 2));
        break;
      case 'restoreNetwork':
        this.routeRestorers
          .splice(0)
          .reverse()
          .forEach(restoreRoute => restoreRoute());
        break;
      case 'advanceClock':
        resumePendingJobs(context, Date.now());
        await jest.advanceTimersByTimeAsync(step.durationMs);
        break;
    }
    await this.waitForIdleRuns();
  }

  /** Lets every job end on a working network, and every unconfirmed result expire. */
  async settleJobs(): Promise<void> {
    for (const type of ['restoreNetwork', 'finishJobs', 'kill'] as const) {
      await this.runStep({type});
    }
    const {jobApi} = this.fixture;
    [...jobApi.jobById.keys()].forEach(jobId => jobApi.expireResult(jobId));
  }

  async getSavedEdits(): Promise<VisibleEdits | null> {
    const project = await this.fixture.getProject();
    return project.savedVersion && getSavedEdits(project);
  }

  getSpentCredits(): number {
    return INITIAL_BALANCE - this.fixture.server.balance;
  }

  async getCostOfStoredResults(): Promise<number> {
    const {aiResults} = await this.fixture.getProject();
    const {fileByPath} = this.fixture.context.services.fileStorage;
    return aiResults
      .filter(result => fileByPath.has(result.path))
      .reduce((total, result) => total + getChosenEdit(result.edit).cost, 0);
  }

  /** Lets real I/O run until no request is made and no image is in transit. */
  private async waitForIdleRuns(): Promise<void> {
    const {aiJobs} = this.fixture.context.stores;
    let requestCount = -1;
    while (
      requestCount !== this.fixture.server.requestLog.length ||
      aiJobs.getState().runs.some(isTransferring)
    ) {
      requestCount = this.fixture.server.requestLog.length;
      await new Promise<void>(resolve => setImmediate(resolve));
      await jest.advanceTimersByTimeAsync(0);
    }
  }
}

function isTransferring({phase, isWaitingForConnection}: AiJobRun): boolean {
  return phase !== 'processing' && !isWaitingForConnection;
}

installFakeClock();

function assertProperty(
  check: (simulation: Simulation, steps: Step[]) => Promise<void>,
): Promise<void> {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {minLength: 8, maxLength: 24}),
    async steps => {
      jest.clearAllTimers();
      await check(
        new Simulation(await JobFixture.create(await createQuadrantJpeg({width: 16, height: 16}))),
        steps,
      );
    },
  );
  return fc.assert(property, {...PROPERTY_OPTIONS, numRuns: 60});
}

it('spends exactly the cost of the results that the project holds', () =>
  assertProperty(async (simulation, steps) => {
    for (const step of steps) {
      await simulation.runStep(step);
    }

    await simulation.settleJobs();

    expect(simulation.getSpentCredits()).toBe(await simulation.getCostOfStoredResults());
  }));

it('changes the saved version only on Save', () =>
  assertProperty(async (simulation, steps) => {
    for (const step of steps) {
      const savedEdits = await simulation.getSavedEdits();

      await simulation.runStep(step);

      if (step.type !== 'save') {
        expect(await simulation.getSavedEdits()).toEqual(savedEdits);
      }
    }
  }));
