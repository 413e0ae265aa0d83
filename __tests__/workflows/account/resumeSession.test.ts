import {resumeSession} from '../../../src/workflows/account/resumeSession';
import {createAnonymousContext, createSignedInContext} from '../../support/accountContext';
import {createErrorResponse, type FakeServer} from '../../support/FakeServer';
import {type TestContext} from '../../support/testContext';
import {isSignedInAfterRelaunch} from './support';

let context: TestContext;
let server: FakeServer;

beforeEach(async () => {
  context = await createSignedInContext();
  server = context.services.server;
});

describe('resumeSession', () => {
  it('signs out when the token names no account', async () => {
    server.setRoute('GET /account', () => createErrorResponse(404, 'account_not_found'));

    await resumeSession(context);

    expect(await isSignedInAfterRelaunch(context)).toBe(false);
  });

  it.each([
    ['a dropped connection', () => Promise.reject(new Error('connection reset'))],
    ["a proxy's 404 page", () => new Response('<h1>Not Found</h1>', {status: 404})],
    ['a server error', () => createErrorResponse(503, 'database_unavailable')],
  ])('stays signed in after %s', async (_failure, handleRequest) => {
    server.setRoute('GET /account', handleRequest);

    await resumeSession(context);

    expect(await isSignedInAfterRelaunch(context)).toBe(true);
  });

  it('sends no request for an anonymous user', async () => {
    context = await createAnonymousContext();

    await resumeSession(context);

    expect(context.services.server.requestLog).toEqual([]);
  });
});
