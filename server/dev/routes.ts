import express, {Router} from 'express';
import {z} from 'zod';
import {HttpError} from '../src/http/httpError.js';
import {parseInput} from '../src/http/parseInput.js';
import {MODEL_OUTCOMES, type FakeImageModel} from '../test/fakes/fakeImageModel.js';
import type {FakeMailer} from './fakeMailer.js';

const modelSettingsSchema = z.object({
  latencyMs: z.int().min(0).max(600_000).optional(),
  outcomes: z.array(z.enum(MODEL_OUTCOMES)).optional(),
});

function getModelState({latencyMs, outcomes, requestCount}: FakeImageModel): object {
  return {latencyMs, outcomes, requestCount};
}

/** Lets the dev menu and the end-to-end tests control and inspect the fakes. */
export function createDevRoutes(imageModel: FakeImageModel, mailer: FakeMailer): Router {
  const router = Router();
  router.use(express.json());

  router.get('/image-model', (_request, response) => {
    response.json(getModelState(imageModel));
  });

  router.put('/image-model', (request, response) => {
    const {latencyMs, outcomes} = parseInput(modelSettingsSchema, request.body);
    imageModel.latencyMs = latencyMs ?? imageModel.latencyMs;
    imageModel.outcomes = outcomes ?? imageModel.outcomes;
    response.json(getModelState(imageModel));
  });

  router.post('/image-model/release', (_request, response) => {
    imageModel.releaseHangingCalls();
    response.sendStatus(204);
  });

  router.get('/image-model/last-input', (_request, response) => {
    if (!imageModel.lastRequest) {
      throw new HttpError(404, 'not_found', 'the fake model has received no image');
    }
    response.type('image/jpeg').send(imageModel.lastRequest.image);
  });

  router.get('/sign-in-code', (_request, response) => {
    const mail = mailer.sentMails.at(-1);
    if (!mail) {
      throw new HttpError(404, 'not_found', 'no sign-in code has been sent');
    }
    response.json({email: mail.email, code: mail.code});
  });

  return router;
}
