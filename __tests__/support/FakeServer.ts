import type {ApiErrorCode} from '../../src/api/errors';
import {BALANCE_ROUTE} from './routes';

/** Returns a Response or a JSON body. A handler that throws is a dropped connection. */
type RouteHandler = (request: Request, id: string) => unknown;

const UUID_PATTERN = /[0-9a-f-]{36}/;

export function createErrorResponse(
  status: number,
  code: ApiErrorCode,
  retryAfterSeconds?: number,
): Response {
  return new Response(JSON.stringify({error: {code, message: code, retryAfterSeconds}}), {status});
}

/** Answers the app's requests in process. A route is written as `GET /ai/jobs/:id`. */
export class FakeServer {
  /** The routes that were requested, in order. */
  readonly requestLog: string[] = [];
  balance = 0;
  private readonly handlerByRoute = new Map<string, RouteHandler>([
    [BALANCE_ROUTE, () => ({balance: this.balance})],
    ['GET /ai/edits', () => ({processorName: 'Example Processor', edits: []})],
  ]);

  /** Returns the previous handler, so that a test can wrap or restore it. */
  setRoute(route: string, handler: RouteHandler): RouteHandler {
    const previousHandler = this.getHandler(route);
    this.handlerByRoute.set(route, handler);
    return previousHandler;
  }

  async handleRequest(request: Request): Promise<Response> {
    const {pathname} = new URL(request.url);
    const route = `${request.method} ${pathname.replace(UUID_PATTERN, ':id')}`;
    if (request.signal?.aborted) {
      throw new Error(`${route} was aborted before it was sent`);
    }
    this.requestLog.push(route);
    const result = await Promise.race([
      this.getHandler(route)(request, UUID_PATTERN.exec(pathname)?.[0] ?? ''),
      new Promise((_resolve, reject) => request.signal?.addEventListener('abort', reject)),
    ]);
    if (result instanceof Response) {
      return result;
    }
    return result === undefined
      ? new Response(null, {status: 204})
      : new Response(JSON.stringify(result));
  }

  private getHandler(route: string): RouteHandler {
    return this.handlerByRoute.get(route) ?? (() => createErrorResponse(404, 'not_found'));
  }
}
