import {Router} from 'express';
import type {Dependencies} from '../dependencies.js';
import {HttpError} from '../http/httpError.js';
import {isDatabaseReachable} from './repository.js';

export function createHealthRoutes({pool}: Dependencies): Router {
  return Router().get('/health', async (_request, response) => {
    if (!(await isDatabaseReachable(pool))) {
      throw new HttpError(503, 'database_unavailable', 'the database does not answer');
    }
    response.json({status: 'ok'});
  });
}
