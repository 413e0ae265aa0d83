import {Router} from 'express';
import type {Dependencies} from '../dependencies.js';
import {listAiEdits} from './service.js';

export function createAiEditRoutes({imageModel}: Dependencies): Router {
  return Router().get('/ai/edits', (_request, response) => {
    response.json(listAiEdits(imageModel));
  });
}
