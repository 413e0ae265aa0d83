import {Router} from 'express';
import type {Dependencies} from '../dependencies.js';
import {HttpError} from '../http/httpError.js';
import {pingDatabase} from './repository.js';

export function createHealthRoutes({pool, logger}: Dependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await pingDatabase(pool).catch((error: unknown) => {
      logger.warn({err: error}, 'health check failed');
      throw new HttpError(503, 'database_unavailable', 'the database does not answer');
    });
    response.json({status: 'ok'});
  });
}
