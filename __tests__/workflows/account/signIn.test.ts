import {waitFor} from '@testing-library/react-native';
import {createDefaultChoice} from '../../../src/catalog/aiEdits';
import {resumeSession} from '../../../src/workflows/account/resumeSession';
import {runAiJob} from '../../../src/workflows/aiJobs/runAiJob';
import {grantAiConsent} from '../../../src/workflows/consent';
import {purchasePack} from '../../../src/workflows/purchases/purchasePack';
import {
  type AccountContext,
  createAnonymousContext,
  fetchBalance,
  signInTestUser,
} from '../../support/accountContext';
import {FakeJobApi} from '../../support/FakeJobApi';
import {createErrorResponse, type FakeServer} from '../../support/FakeServer';
import {dropRequests} from '../../support/faults';
import {CANCEL_ROUTE, POLL_ROUTE, PURCHASE_ROUTE} from '../../support/routes';
import {importTestPhoto, relaunchApp} from '../../support/testContext';

let context: AccountContext;
let server: FakeServer;

beforeEach(async () => {
  context = await createAnonymousContext(20);
  server = context.services.server;
});

it("adds the device's credits to those of the account", async () => {
  context.accountApi.accountBalance = 5;

  await signInTestUser(context);

  expect(await fetchBalance(context)).toBe(25);
});

it('stays anonymous when the server is unreachable', async () => {
  dropRequests(server, 'POST /auth/verify');

  await expect(signInTestUser(context)).rejects.toMatchObject({code: 'unreachable'});

  expect(context.stores.session.getState().account).toBeNull();
});

it('retries an interrupted merge at the next launch', async () => {
  const restoreRoute = dropRequests(server, 'POST /auth/merge');
  await signInTestUser(context);
  restoreRoute();

  await resumeSession(await relaunchApp(context));

  expect(context.accountApi.accountBalance).toBe(20);
});

it('does not repeat a completed merge at the next launch', async () => {
  await signInTestUser(context);

  await resumeSession(await relaunchApp(context));

  expect(server.requestLog).toEqual(['POST /auth/verify', 'POST /auth/merge', 'GET /account']);
});

it("does not report the account's balance without the device's credits", async () => {
  dropRequests(server, 'POST /auth/merge');
  await signInTestUser(context);

  await expect(fetchBalance(context)).rejects.toMatchObject({code: 'unreachable'});
});

it('merges the credits of a receipt that is in transit at sign-in', async () => {
  let signInPromise: Promise<void> | undefined;
  const creditPurchase = server.setRoute(PURCHASE_ROUTE, async (request, id) => {
    signInPromise = signInTestUser(context);
    await waitFor(() => expect(server.requestLog).toContain('POST /auth/verify'));
    return creditPurchase(request, id);
  });

  await purchasePack(context, 'credits_60');
  await signInPromise;

  expect(context.accountApi.accountBalance).toBe(80);
});

describe('a job that is running at sign-in', () => {
  let projectId: string;

  beforeEach(async () => {
    const jobApi = new FakeJobApi(server);
    server.setRoute(POLL_ROUTE, (request, jobId) => {
      const isOwner = request.headers.has('Authorization') === context.accountApi.isDeviceMerged;
      return isOwner ? jobApi.jobById.get(jobId) : createErrorResponse(404, 'not_found');
    });
    server.setRoute(CANCEL_ROUTE, () => createErrorResponse(404, 'not_found'));
    await grantAiConsent(context);
    projectId = await importTestPhoto(context);
  });

  it('succeeds when the merge commits during an anonymous poll', async () => {
    const getJob = server.setRoute(POLL_ROUTE, async (request, jobId) => {
      server.setRoute(POLL_ROUTE, getJob);
      await signInTestUser(context);
      return getJob(request, jobId);
    });

    expect(await runAiJob(context, projectId, createDefaultChoice('hair'))).toEqual({
      status: 'succeeded',
    });
  });

  it('succeeds when a poll falls between storing the token and the merge', async () => {
    const getJob = server.setRoute(POLL_ROUTE, async () => {
      server.setRoute(POLL_ROUTE, getJob);
      const restoreRoute = dropRequests(server, 'POST /auth/merge');
      await signInTestUser(context);
      restoreRoute();
      return {status: 'running'};
    });

    expect(await runAiJob(context, projectId, createDefaultChoice('hair'))).toEqual({
      status: 'succeeded',
    });
  });
});
