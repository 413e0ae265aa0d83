import {onlineManager} from '@tanstack/react-query';
import {createDefaultChoice} from '../../../src/catalog/aiEdits';
import {undoLastOp} from '../../../src/project/history';
import {changeHistory, queueAiEdit} from '../../../src/workflows/projects/editProject';
import {createErrorResponse} from '../../support/FakeServer';
import {dropRequests, dropResponses, installFakeClock} from '../../support/faults';
import {CONFIRM_ROUTE, CREATE_ROUTE} from '../../support/routes';
import {CHARGED_RESULT, CHARGED_SOURCE, JobFixture, UNCHARGED_SOURCE} from './JobFixture';

const REFUND_DETAIL = 'Your photo is unchanged and your credits are back.';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

describe('a job that succeeds', () => {
  it('charges its cost and stores the result as the base', async () => {
    const outcome = await fixture.runJob();

    expect(outcome).toEqual({status: 'succeeded'});
    expect(await (await fixture.relaunchApp()).getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('reports its phases in order, and then ends its run', async () => {
    const phases = new Set<string | undefined>();
    fixture.context.stores.aiJobs.subscribe((state, previousState) => {
      if (state.runs !== previousState.runs) {
        phases.add(state.runs[0]?.phase);
      }
    });

    await fixture.runJob();

    expect([...phases]).toEqual(['uploading', 'processing', 'downloading', undefined]);
  });

  it('confirms the stored result', async () => {
    await fixture.runJob();
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.countRequests(CONFIRM_ROUTE)).toBe(1);
  });

  it('is undone without a refund', async () => {
    await fixture.runJob();

    await changeHistory(fixture.context, fixture.projectId, undoLastOp);

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_SOURCE);
  });

  it('charges once for a double tap', async () => {
    await Promise.all([fixture.runJob(), fixture.runJob()]);

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('charges once when the response to its creation is lost', async () => {
    dropResponses(fixture.server, CREATE_ROUTE, 1);

    await fixture.runJob();

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });
});

describe('a job that fails on the server', () => {
  it.each([
    ['a model error', 'error', "That edit didn't work"],
    ['a refusal', 'refused', "This edit couldn't be made for this photo"],
    ['a timeout', 'timeout', 'That edit took too long'],
  ] as const)('keeps the credits and the base after %s', async (_cause, outcome, title) => {
    fixture.jobApi.queueOutcomes(outcome);

    await fixture.runJob();

    expect(fixture.getFailureMessage()).toEqual({title, detail: REFUND_DETAIL});
    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('leaves no pending job and no input file', async () => {
    fixture.jobApi.queueOutcomes('error');

    await fixture.runJob();

    expect((await fixture.getProject()).pendingJobs).toEqual([]);
    expect(fixture.listFileNames()).toEqual(['source.jpg']);
  });
});

describe('a retry of a job that failed on the server', () => {
  beforeEach(async () => {
    fixture.jobApi.queueOutcomes('error');
    await fixture.runJob();

    await fixture.runJob();
  });

  it('has a new idempotency key', () => {
    expect(fixture.jobApi.jobById.size).toBe(2);
  });

  it('clears the failure', () => {
    expect(fixture.getFailureMessage()).toBeUndefined();
  });

  it('charges once', async () => {
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });
});

describe('a job that the server never created', () => {
  it.each([
    ["You're offline", () => onlineManager.setOnline(false)],
    ['Not enough credits', () => Object.assign(fixture.server, {balance: 1})],
    [
      'Too many requests',
      () => fixture.server.setRoute(CREATE_ROUTE, () => createErrorResponse(429, 'rate_limited')),
    ],
  ])('leaves nothing in the project after "%s"', async (title, injectFault) => {
    injectFault();

    await fixture.runJob();

    expect(fixture.getFailureMessage()?.title).toBe(title);
    expect((await fixture.getProject()).pendingJobs).toEqual([]);
    expect(fixture.listFileNames()).toEqual(['source.jpg']);
  });
});

it('reports no charge for an upload that never arrived', async () => {
  dropRequests(fixture.server, CREATE_ROUTE);

  await fixture.runJob();

  expect(fixture.getFailureMessage()).toEqual({
    title: "That edit didn't reach us",
    detail: 'Your photo is unchanged and no credits were spent.',
  });
});

it('reports the wait of a busy server', async () => {
  fixture.server.setRoute(CREATE_ROUTE, () => createErrorResponse(503, 'server_busy', 20));

  await fixture.runJob();

  expect(fixture.getFailureMessage()?.detail).toBe(
    'No credits were spent. Try again in 20 seconds.',
  );
});

describe('the queued edit', () => {
  beforeEach(() =>
    queueAiEdit(fixture.context, fixture.projectId, createDefaultChoice('movie-still')),
  );

  it('is cleared by a success', async () => {
    await fixture.runJob();

    expect((await fixture.getProject()).queuedEdit).toBeNull();
  });

  it('remains after a failure and a relaunch', async () => {
    fixture.jobApi.queueOutcomes('error');
    await fixture.runJob();

    const project = await (await fixture.relaunchApp()).getProject();

    expect(project.queuedEdit?.editId).toBe('movie-still');
  });
});
