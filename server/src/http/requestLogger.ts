import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs one line per request, without its headers, body or IP address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({method, path}, response, next) => {
    const startTimeMs = performance.now();
    response.once('close', () => {
      const status = response.headersSent ? response.statusCode : 'aborted';
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info({method, path, status, durationMs}, 'request ended');
    });
    next();
  };
}
