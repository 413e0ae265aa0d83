import {waitFor} from '@testing-library/react-native';
import {deleteAccount} from '../../../src/workflows/account/deleteAccount';
import {resumeSession} from '../../../src/workflows/account/resumeSession';
import {cancelAllJobs} from '../../../src/workflows/cancelAllJobs';
import {saveProject} from '../../../src/workflows/projects/saveProject';
import {createSignedInContext} from '../../support/accountContext';
import {createErrorResponse, type FakeServer} from '../../support/FakeServer';
import {dropRequests, dropResponses} from '../../support/faults';
import {CANCEL_ROUTE} from '../../support/routes';
import {
  getToastTitle,
  importTestPhoto,
  relaunchApp,
  type TestContext,
} from '../../support/testContext';
import {isSignedInAfterRelaunch, listStoredProjectIds, startHangingJob} from './support';

let context: TestContext;
let server: FakeServer;

beforeEach(async () => {
  context = await createSignedInContext();
  server = context.services.server;
});

describe('deleteAccount', () => {
  it('keeps the projects unless shouldDeleteProjects is true', async () => {
    const projectId = await importTestPhoto(context);

    await deleteAccount(context, {shouldDeleteProjects: false});

    expect(await listStoredProjectIds(context)).toEqual([projectId]);
  });

  it('deletes saved projects and drafts when shouldDeleteProjects is true', async () => {
    await saveProject(context, await importTestPhoto(context));
    await importTestPhoto(context);

    await deleteAccount(context, {shouldDeleteProjects: true});

    expect(await listStoredProjectIds(context)).toEqual([]);
  });

  it('changes nothing on the device when the server is unreachable', async () => {
    const projectId = await importTestPhoto(context);
    dropRequests(server, 'DELETE /account');

    await expect(deleteAccount(context, {shouldDeleteProjects: true})).rejects.toMatchObject({
      code: 'unreachable',
    });

    expect(await isSignedInAfterRelaunch(context)).toBe(true);
    expect(await listStoredProjectIds(context)).toEqual([projectId]);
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

      expect(await listStoredProjectIds(context)).toEqual([projectId]);
    });
  });

  it('leaves a job running when the deletion fails', async () => {
    await startHangingJob(context);
    dropRequests(server, 'DELETE /account');

    await expect(deleteAccount(context, {shouldDeleteProjects: false})).rejects.toThrow();

    expect(server.requestLog).not.toContain(CANCEL_ROUTE);
    await cancelAllJobs(context);
  });

  it('ends a running job after the deletion', async () => {
    await startHangingJob(context);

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
    expect(await listStoredProjectIds(context)).toEqual([]);
  });

  it('keeps the projects when a failed deletion is followed by a deletion elsewhere', async () => {
    const projectId = await importTestPhoto(context);
    dropRequests(server, 'DELETE /account');
    await expect(deleteAccount(context, {shouldDeleteProjects: true})).rejects.toThrow();
    await resumeSession(context);
    server.setRoute('GET /account', () => createErrorResponse(404, 'account_not_found'));

    await resumeSession(context);

    expect(await listStoredProjectIds(context)).toEqual([projectId]);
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
