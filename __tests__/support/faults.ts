import type {FakeServer} from './FakeServer';
import type {TestServices} from './testServices';

interface Deferred {
  promise: Promise<void>;
  resolve: () => void;
}

interface BlockedRoute {
  /** Resolves once the server has handled a request. */
  requestHandled: Promise<void>;
  releaseResponses: () => void;
}

export function createDeferred(): Deferred {
  let resolve = (): void => {};
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
}

/** Makes the next call of `spy` never settle, as in a killed process. Resolves at that call. */
export function interruptNextCall(spy: jest.SpyInstance): Promise<void> {
  const {promise, resolve} = createDeferred();
  spy.mockImplementationOnce(() => new Promise(() => resolve()));
  return promise;
}

/** Fakes the clock in each test of the file. Streams and sharp keep their real task queues. */
export function installFakeClock(): void {
  beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Drops the connection before the server sees the request. Returns a function that ends this. */
export function dropRequests(server: FakeServer, route: string): () => void {
  const handler = server.setRoute(route, () => {
    throw new Error(`the request of route ${route} was dropped`);
  });
  return () => server.setRoute(route, handler);
}

/** Drops the connection after the server has handled each of the next `dropCount` requests. */
export function dropResponses(server: FakeServer, route: string, dropCount: number): () => void {
  let responseCount = 0;
  const handler = server.setRoute(route, async (request, id): Promise<unknown> => {
    const response = await handler(request, id);
    responseCount += 1;
    if (responseCount <= dropCount) {
      throw new Error(`the response of route ${route} was dropped`);
    }
    return response;
  });
  return () => server.setRoute(route, handler);
}

/** The server handles each request at once, and its response stays in transit until released. */
export function blockResponses(server: FakeServer, route: string): BlockedRoute {
  const handling = createDeferred();
  const release = createDeferred();
  const handler = server.setRoute(route, async (request, id): Promise<unknown> => {
    const response = await handler(request, id);
    handling.resolve();
    await release.promise;
    return response;
  });
  return {requestHandled: handling.promise, releaseResponses: release.resolve};
}

export function setStorageFull(services: TestServices, isFull: boolean): void {
  services.fileStorage.isFull = isFull;
  services.keyValueStorage.isFull = isFull;
}
