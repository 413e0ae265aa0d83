import express from 'express';
import {createApp} from '../src/app.js';
import {
  databaseUrlSchema,
  imageModelVariablesSchema,
  listenerVariablesSchema,
  parseEnvironment,
} from '../src/config.js';
import {openDatabase} from '../src/db/openDatabase.js';
import {startExpirySweep} from '../src/expirySweep.js';
import {createErrorHandler} from '../src/http/errorHandler.js';
import {startHttpServer} from '../src/http/httpServer.js';
import {createLogger} from '../src/logger.js';
import {startQueueWorker} from '../src/queue/queueWorker.js';
import {shutDownOnSignal} from '../src/shutdown.js';
import {createConfiguredImageModel, exitWithError} from '../src/startup.js';
import {createFakeDependencies} from '../test/fakes/fakeDependencies.js';
import {FakeImageModel} from '../test/fakes/fakeImageModel.js';
import {createDatabaseIfMissing, DEFAULT_DATABASE_URL} from './database.js';
import {FakeMailer} from './fakeMailer.js';
import {createDevRoutes} from './routes.js';

const FAKE_MODEL_LATENCY_MS = 4000;

const devVariablesSchema = listenerVariablesSchema.extend({
  DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL),
  IMAGE_MODEL_URL: imageModelVariablesSchema.shape.IMAGE_MODEL_URL.optional(),
});

try {
  const variables = parseEnvironment(devVariablesSchema, process.env);
  const fakeImageModel = new FakeImageModel(FAKE_MODEL_LATENCY_MS);
  const imageModel = variables.IMAGE_MODEL_URL
    ? createConfiguredImageModel(parseEnvironment(imageModelVariablesSchema, process.env))
    : fakeImageModel;
  const mailer = new FakeMailer(({email, code, purpose}) =>
    console.log(`${purpose === 'sign_in' ? 'Sign-in' : 'Deletion'} code for ${email}: ${code}`),
  );

  await createDatabaseIfMissing(variables.DATABASE_URL);
  const logger = createLogger('warn');
  const pool = await openDatabase(variables.DATABASE_URL, logger);
  const dependencies = {...createFakeDependencies(pool, logger), imageModel, mailer};

  const app = express()
    .use('/dev', createDevRoutes(fakeImageModel, mailer), createErrorHandler(dependencies))
    .use(createApp(dependencies));
  const server = await startHttpServer(app, {host: variables.HOST, port: variables.PORT});
  const components = [server, startExpirySweep(dependencies), await startQueueWorker(dependencies)];
  console.log(`Safelight API: ${server.loopbackUrl}`);
  await shutDownOnSignal(dependencies, components);
} catch (error) {
  exitWithError(error);
}
