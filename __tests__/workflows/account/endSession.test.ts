import {onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {createDefaultChoice} from '../../../src/catalog/aiEdits';
import {deleteAccount} from '../../../src/workflows/account/deleteAccount';
import {resumeSession} from '../../../src/workflows/account/resumeSession';
import {signOut} from '../../../src/workflows/account/signOut';
import {runAiJob} from '../../../src/workflows/aiJobs/runAiJob';
import {cancelAllJobs} from '../../../src/workflows/cancelAllJobs';
import {grantAiConsent} from '../../../src/workflows/consent';
import {saveProject} from '../../../src/workflows/projects/saveProject';
import {
  createAnonymousContext,
  createSignedInContext,
  fetchBalance,
  signInTestUser,
} from '../../support/accountContext';
import {FakeJobApi} from '../../support/FakeJobApi';
import {createErrorResponse, type FakeServer} from '../../support/FakeServer';
import {blockResponses, dropRequests, dropResponses} from '../../support/faults';
import {CANCEL_ROUTE, POLL_ROUTE} from '../../support/routes';
import {
  getToastTitle,
  importTestPhoto,
  readStoredIndex,
  relaunchApp,
  type TestContext,
} from '../../support/testContext';

let context: TestContext;
let server: FakeServer;

beforeEach(async () => {
  context = await createSignedInContext();
  server = context.services.server;
});

async function isSignedInAfterRelaunch(): Promise<boolean> {
  return (await relaunchApp(context)).stores.session.getState().account !== null;
}

async function listStoredProjectIds(): Promise<string[]> {
  const {savedIds, draftIds} = await readStoredIndex(context);
  return [...savedIds, ...draftIds];
}

async function startHangingJob(): Promise<void> {
  server.balance = 1;
  new FakeJobApi(server).queueOutcomes('hang');
  await grantAiConsent(context);
  runAiJob(context, await importTestPhoto(context), createDefaultChoice('hair'));
  await waitFor(() => expect(server.requestLog).toContain(POLL_ROUTE));
}

describe('signOut', () => {
  it('cancels a running job before it revokes the token', async () => {
    await startHangingJob();

    await signOut(context);

    await waitFor(() =>
      expect(server.requestLog.slice(-2)).toEqual([CANCEL_ROUTE, 'DELETE /auth/session']),
    );
  });

  it('revokes the token of the session that it ended', async () => {
    const handleRequest = jest.fn((request: Request) => request.headers.get('Authorization'));
    server.setRoute('DELETE /auth/session', handleRequest);

    await signOut(context);

    await waitFor(() => expect(handleRequest).toHaveReturnedWith('Bearer token-1'));
  });

  it.each([CANCEL_ROUTE, 'DELETE /auth/session'])(
    'does not wait for the response to %s',
    async route => {
      await startHangingJob();
      const {releaseResponses} = blockResponses(server, route);
      const cancelSpy = jest.spyOn(context.api, 'cancelJob');

      await signOut(context);

      expect(await isSignedInAfterRelaunch()).toBe(false);
      releaseResponses();
      await expect(cancelSpy.mock.results[0]?.value).resolves.toMatchObject({status: 'cancelled'});
    },
  );

  it('deletes the stored token when offline', async () => {
    onlineManager.setOnline(false);

    await signOut(context);

    expect(await isSignedInAfterRelaunch()).toBe(false);
  });

  it('does not show the balance that the device had before the merge', async () => {
    context = await createAnonymousContext(20);
    await fetchBalance(context);
    await signInTestUser(context);

    await signOut(context);

    expect(await fetchBalance(context)).toBe(0);
  });
});

describe('deleteAccount', () => {
  it('keeps the projects unless shouldDeleteProjects is true', async () => {
    const projectId = await importTestPhoto(context);

    await deleteAccount(context, {shouldDeleteProjects: false});

    expect(await listStoredProjectIds()).toEqual([projectId]);
  });

  it('deletes saved projects and drafts when shouldDeleteProjects is true', async () => {
    await saveProject(context, await importTestPhoto(context));
    await importTestPhoto(context);

    await deleteAccount(context, {shouldDeleteProjects: true});

    expect(await listStoredProjectIds()).toEqual([]);
  });

  it('changes nothing on the device when the server is unreachable', async () => {
    const projectId = await importTestPhoto(context);
    dropRequests(server, 'DELETE /account');

    await expect(deleteAccount(context, {shouldDeleteProjects: true})).rejects.toMatchObject({
      code: 'unreachable',
    });

    expect(await isSignedInAfterRelaunch()).toBe(true);
    expect(await listStoredProjectIds()).toEqual([projectId]);
  });

  describe('with an expired token', () => {
    beforeEach(() => {
      server.setRoute('GET /account', () => createErrorResponse(404, 'account_not_found'));
      server.setRoute('DELETE /account', () => createErrorResponse(401, 'invalid_token'));
    });

    it('reports a sign-out and no deletion', async () => {
      await deleteAccount(context, {shouldDeleteProjects: false});

      await waitFor(() => expect(getToastTitle(context)).toBe("You've been signed out"));
    });

    it('keeps the projects', async () => {
      const projectId = await importTestPhoto(context);

      await deleteAccount(context, {shouldDeleteProjects: true});
      await waitFor(() => expect(getToastTitle(context)).toBeDefined());

      expect(await listStoredProjectIds()).toEqual([projectId]);
    });
  });

  it('leaves a job running when the deletion fails', async () => {
    await startHangingJob();
    dropRequests(server, 'DELETE /account');

    await expect(deleteAccount(context, {shouldDeleteProjects: false})).rejects.toThrow();

    expect(server.requestLog).not.toContain(CANCEL_ROUTE);
    await cancelAllJobs(context);
  });

  it('ends a running job after the deletion', async () => {
    await startHangingJob();

    await deleteAccount(context, {shouldDeleteProjects: false});

    expect(context.stores.aiJobs.getState().runs).toEqual([]);
  });

  it('shows a toast without a detail when there is no project', async () => {
    await deleteAccount(context, {shouldDeleteProjects: false});

    expect(context.stores.toasts.getState().toast).toEqual({
      tone: 'success',
      title: 'Account deleted',
    });
  });

  it.each([
    ['a retry', () => deleteAccount(context, {shouldDeleteProjects: true})],
    [
      'the next launch',
      async () => {
        context = await relaunchApp(context);
        await resumeSession(context);
      },
    ],
  ])('deletes the projects at %s after a lost response', async (_trigger, continueDeletion) => {
    await importTestPhoto(context);
    dropResponses(server, 'DELETE /account', 1);
    await expect(deleteAccount(context, {shouldDeleteProjects: true})).rejects.toThrow();

    await continueDeletion();

    await waitFor(() => expect(getToastTitle(context)).toBe('Account deleted'));
    expect(await listStoredProjectIds()).toEqual([]);
  });

  it('keeps the projects when a failed deletion is followed by a deletion elsewhere', async () => {
    const projectId = await importTestPhoto(context);
    dropRequests(server, 'DELETE /account');
    await expect(deleteAccount(context, {shouldDeleteProjects: true})).rejects.toThrow();
    await resumeSession(context);
    server.setRoute('GET /account', () => createErrorResponse(404, 'account_not_found'));

    await resumeSession(context);

    expect(await listStoredProjectIds()).toEqual([projectId]);
  });

  it('reports a project that could not be deleted', async () => {
    await importTestPhoto(context);
    jest
      .spyOn(context.services.keyValueStorage, 'removeMany')
      .mockRejectedValue(new Error('I/O error'));

    await deleteAccount(context, {shouldDeleteProjects: true});

    expect(context.stores.toasts.getState().toast).toMatchObject({
      title: 'Account deleted',
      detail: "Some prints couldn't be removed. You can delete them in Prints.",
    });
  });
});

describe('resumeSession', () => {
  it('signs out when the token names no account', async () => {
    server.setRoute('GET /account', () => createErrorResponse(404, 'account_not_found'));

    await resumeSession(context);

    expect(await isSignedInAfterRelaunch()).toBe(false);
  });

  it.each([
    ['a dropped connection', () => Promise.reject(new Error('connection reset'))],
    ["a proxy's 404 page", () => new Response('<h1>Not Found</h1>', {status: 404})],
    ['a server error', () => createErrorResponse(503, 'database_unavailable')],
  ])('stays signed in after %s', async (_failure, handleRequest) => {
    server.setRoute('GET /account', handleRequest);

    await resumeSession(context);

    expect(await isSignedInAfterRelaunch()).toBe(true);
  });

  it('sends no request for an anonymous user', async () => {
    context = await createAnonymousContext();

    await resumeSession(context);

    expect(context.services.server.requestLog).toEqual([]);
  });
});
