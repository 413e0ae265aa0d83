import {onlineManager} from '@tanstack/react-query';
import {createDefaultChoice} from '../../src/catalog/aiEdits';
import {createErrorResponse, type FakeServer} from '../support/FakeServer';
import {blockResponses, dropRequests, installFakeClock} from '../support/faults';
import {BALANCE_ROUTE, CREATE_ROUTE, DOWNLOAD_ROUTE} from '../support/routes';
import {
  createTestContext,
  getToastTitle,
  relaunchApp,
  type TestContext,
} from '../support/testContext';

const JOB_ID = '6f1d2c3b-0000-4000-8000-000000000001';
const ACCOUNT = {userId: 'user', email: 'user@example.com', token: 'first-token'};

let context: TestContext;
let server: FakeServer;

installFakeClock();
beforeEach(async () => {
  context = await createTestContext();
  server = context.services.server;
});

async function createJob(): Promise<unknown> {
  await context.services.fileStorage.writeFile('input.jpg', '');
  const request = {
    jobId: JOB_ID,
    edit: createDefaultChoice('hair'),
    expectedCost: 1,
    inputPath: 'input.jpg',
  };
  return context.api.createJob(request, new AbortController().signal);
}

describe.each([
  [BALANCE_ROUTE, () => context.api.getBalance()],
  [CREATE_ROUTE, createJob],
  [DOWNLOAD_ROUTE, () => context.api.downloadJobResult(`/ai/jobs/${JOB_ID}/result`, 'result.jpg')],
])('the credentials of %s', (route, sendRequest) => {
  async function captureCredentials(): Promise<(string | null)[]> {
    const credentials: (string | null)[] = [];
    server.setRoute(route, ({headers}) => {
      credentials.push(headers.get('X-Device-Id'), headers.get('Authorization'));
    });
    await sendRequest();
    return credentials;
  }

  it('are the device id when signed out', async () => {
    await context.stores.session.saveState({deviceId: 'device'});

    expect(await captureCredentials()).toEqual(['device', null]);
  });

  it('include the token when signed in', async () => {
    await context.stores.session.saveState({deviceId: 'device', account: ACCOUNT});

    expect(await captureCredentials()).toEqual(['device', 'Bearer first-token']);
  });
});

describe('a failed request', () => {
  it.each([
    [15_000, BALANCE_ROUTE, () => context.api.getBalance()],
    [60_000, CREATE_ROUTE, createJob],
  ])('is a timeout after %i ms for %s', async (timeoutMs, route, sendRequest) => {
    const {requestHandled} = blockResponses(server, route);
    const onError = jest.fn();
    sendRequest().catch(onError);
    await requestHandled;

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError.mock.lastCall).toMatchObject([{name: 'NetworkError', code: 'timeout'}]);
  });

  it('is offline, and is not sent, when the device has no connection', async () => {
    onlineManager.setOnline(false);

    await expect(context.api.getBalance()).rejects.toMatchObject({code: 'offline'});
    expect(server.requestLog).toEqual([]);
  });

  it('is offline when the device loses its connection during the request', async () => {
    server.setRoute(BALANCE_ROUTE, () => {
      onlineManager.setOnline(false);
      throw new Error('network is down');
    });

    await expect(context.api.getBalance()).rejects.toMatchObject({code: 'offline'});
  });

  it.each([
    ['the connection is refused', () => Promise.reject(new Error('ECONNREFUSED'))],
    ['a proxy answers with a page', () => new Response('<h1>Bad gateway</h1>', {status: 502})],
    ['a proxy answers with no body', () => new Response(null, {status: 503})],
    ['a captive portal answers 200', () => new Response('<h1>Sign in to Wi-Fi</h1>')],
  ])('is unreachable when %s', async (_fault, handler) => {
    server.setRoute(BALANCE_ROUTE, handler);

    await expect(context.api.getBalance()).rejects.toMatchObject({
      name: 'NetworkError',
      code: 'unreachable',
    });
  });

  it("carries the server's code", async () => {
    server.setRoute(BALANCE_ROUTE, () => createErrorResponse(429, 'rate_limited'));

    await expect(context.api.getBalance()).rejects.toMatchObject({
      name: 'ApiError',
      code: 'rate_limited',
    });
  });
});

describe('a session', () => {
  beforeEach(() => context.stores.session.saveState({account: ACCOUNT}));

  function getToken(): string | undefined {
    return context.stores.session.getState().account?.token;
  }

  it('ends with a message when the server rejects its token', async () => {
    server.setRoute(BALANCE_ROUTE, () => createErrorResponse(401, 'invalid_token'));

    await expect(context.api.getBalance()).rejects.toMatchObject({code: 'invalid_token'});

    expect(getToastTitle(context)).toBe("You've been signed out");
    expect((await relaunchApp(context)).stores.session.getState().account).toBeNull();
  });

  it('persists after a network error', async () => {
    dropRequests(server, BALANCE_ROUTE);

    await expect(context.api.getBalance()).rejects.toThrow();

    expect(getToken()).toBe('first-token');
  });

  it('persists after a 401 from a proxy', async () => {
    server.setRoute(BALANCE_ROUTE, () => new Response('Unauthorized', {status: 401}));

    await expect(context.api.getBalance()).rejects.toThrow();

    expect(getToken()).toBe('first-token');
  });

  it('persists after a late rejection of the previous token', async () => {
    server.setRoute(BALANCE_ROUTE, async () => {
      await context.stores.session.saveState({account: {...ACCOUNT, token: 'second-token'}});
      return createErrorResponse(401, 'invalid_token');
    });

    await expect(context.api.getBalance()).rejects.toThrow();

    expect(getToken()).toBe('second-token');
  });
});
