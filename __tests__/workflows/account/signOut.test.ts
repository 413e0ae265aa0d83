import {onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {signOut} from '../../../src/workflows/account/signOut';
import {
  createAnonymousContext,
  createSignedInContext,
  fetchBalance,
  signInTestUser,
} from '../../support/accountContext';
import {type FakeServer} from '../../support/FakeServer';
import {blockResponses} from '../../support/faults';
import {CANCEL_ROUTE} from '../../support/routes';
import {type TestContext} from '../../support/testContext';
import {isSignedInAfterRelaunch, startHangingJob} from './support';

let context: TestContext;
let server: FakeServer;

beforeEach(async () => {
  context = await createSignedInContext();
  server = context.services.server;
});

describe('signOut', () => {
  it('cancels a running job before it revokes the token', async () => {
    await startHangingJob(context);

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
      await startHangingJob(context);
      const {releaseResponses} = blockResponses(server, route);
      const cancelSpy = jest.spyOn(context.api, 'cancelJob');

      await signOut(context);

      expect(await isSignedInAfterRelaunch(context)).toBe(false);
      releaseResponses();
      await expect(cancelSpy.mock.results[0]?.value).resolves.toMatchObject({status: 'cancelled'});
    },
  );

  it('deletes the stored token when offline', async () => {
    onlineManager.setOnline(false);

    await signOut(context);

    expect(await isSignedInAfterRelaunch(context)).toBe(false);
  });

  it('does not show the balance that the device had before the merge', async () => {
    context = await createAnonymousContext(20);
    await fetchBalance(context);
    await signInTestUser(context);

    await signOut(context);

    expect(await fetchBalance(context)).toBe(0);
  });
});
