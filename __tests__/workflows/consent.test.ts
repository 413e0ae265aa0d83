import {onlineManager} from '@tanstack/react-query';
import {createDefaultChoice} from '../../src/catalog/aiEdits';
import {resumePendingJobs} from '../../src/workflows/aiJobs/resumeAiJobs';
import {runAiJob} from '../../src/workflows/aiJobs/runAiJob';
import {grantAiConsent, withdrawAiConsent} from '../../src/workflows/consent';
import {installFakeClock, setStorageFull} from '../support/faults';
import {CREATE_ROUTE} from '../support/routes';
import {
  createTestContext,
  getToastTitle,
  importTestPhoto,
  relaunchApp,
} from '../support/testContext';
import {CHARGED_RESULT, JobFixture, UNCHARGED_SOURCE} from './aiJobs/JobFixture';

installFakeClock();

it('sends nothing from a fresh install', async () => {
  const context = await createTestContext();

  const outcome = await runAiJob(
    context,
    await importTestPhoto(context),
    createDefaultChoice('sky'),
  );

  expect(outcome).toMatchObject({status: 'failed', errorCode: 'consent_required'});
  expect(context.services.server.requestLog).toEqual([]);
});

it('stores the consent with its time', async () => {
  const context = await createTestContext();
  jest.setSystemTime(new Date('2027-01-09T12:00:00Z'));

  await grantAiConsent(context);

  expect((await relaunchApp(context)).stores.settings.getState()).toEqual({
    aiConsent: true,
    consentAt: '2027-01-09T12:00:00.000Z',
  });
});

it('has no consent when it cannot be stored', async () => {
  const context = await createTestContext();
  setStorageFull(context.services, true);

  await expect(grantAiConsent(context)).rejects.toMatchObject({code: 'storage_full'});

  expect(context.stores.settings.getState().aiConsent).toBe(false);
});

describe('withdrawAiConsent', () => {
  let fixture: JobFixture;

  beforeEach(async () => {
    fixture = await JobFixture.create();
  });

  it('blocks every request of a new job, also after a relaunch', async () => {
    await withdrawAiConsent(fixture.context);
    const relaunched = await fixture.relaunchApp();

    await relaunched.runJob();
    await resumePendingJobs(relaunched.context);

    expect(relaunched.getFailureMessage()?.title).toBe('AI sharing is off');
    expect(fixture.server.requestLog).toEqual([]);
  });

  it('stops a job whose image is still being prepared', async () => {
    const outcome = fixture.runJob();

    await withdrawAiConsent(fixture.context);
    await outcome;

    expect(fixture.isProgressVisible()).toBe(false);
    expect(fixture.countRequests(CREATE_ROUTE)).toBe(0);
  });

  it('refunds on reconnection a job that succeeded while the device was offline', async () => {
    const {jobId} = await fixture.startHangingJob();
    onlineManager.setOnline(false);
    await withdrawAiConsent(fixture.context);
    fixture.jobApi.finishJob(jobId, 'success');

    onlineManager.setOnline(true);
    await resumePendingJobs(fixture.context);

    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('shows the cancellation toast for a job that lost its connection', async () => {
    const {outcome} = await fixture.startHangingJob();
    onlineManager.setOnline(false);
    await jest.advanceTimersByTimeAsync(110_000);
    await outcome;

    await withdrawAiConsent(fixture.context);

    expect(fixture.context.stores.toasts.getState().toast).toMatchObject({
      detail: 'Your photo is unchanged. Your credits come back when you reconnect.',
    });
  });

  it('shows the cancellation toast for a stored job that was not resumed', async () => {
    await fixture.startHangingJob();
    const relaunched = await fixture.relaunchApp();

    await withdrawAiConsent(relaunched.context);

    expect(getToastTitle(relaunched.context)).toBe('Edit cancelled');
  });

  it('cancels and refunds a running job', async () => {
    await fixture.startHangingJob();

    await withdrawAiConsent(fixture.context);

    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('cancels a stored job that was not resumed', async () => {
    await fixture.startHangingJob();
    const relaunched = await fixture.relaunchApp();

    await withdrawAiConsent(relaunched.context);

    expect(await relaunched.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('cancels a running job on storage_full', async () => {
    const {outcome} = await fixture.startHangingJob();
    setStorageFull(fixture.context.services, true);

    await withdrawAiConsent(fixture.context);

    expect(await outcome).toEqual({status: 'cancelled'});
    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('persists on storage_full', async () => {
    setStorageFull(fixture.context.services, true);

    await withdrawAiConsent(fixture.context);

    expect((await relaunchApp(fixture.context)).stores.settings.getState().aiConsent).toBe(false);
  });

  it('keeps past results', async () => {
    await fixture.runJob();

    await withdrawAiConsent(fixture.context);

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });
});
