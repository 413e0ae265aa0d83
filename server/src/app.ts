import express, {type Express} from 'express';
import helmet from 'helmet';
import {createDeletionPageRoutes} from './accounts/deletionPage.js';
import {createAccountRoutes} from './accounts/routes.js';
import {createAiEditRoutes} from './aiEdits/routes.js';
import {createAiJobRoutes} from './aiJobs/routes.js';
import {createCreditRoutes} from './credits/routes.js';
import type {Dependencies} from './dependencies.js';
import {createHealthRoutes} from './health/routes.js';
import {createErrorHandler, handleUnknownRoute} from './http/errorHandler.js';
import {createRequestLogger} from './http/requestLogger.js';
import {createPurchaseRoutes} from './purchases/routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.settings.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Shared caches do not know that X-Device-Id is a credential.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({limit: '100kb'}));

  app.use(createCreditRoutes(dependencies));
  app.use(createAiJobRoutes(dependencies));
  app.use(createAiEditRoutes(dependencies));
  app.use(createPurchaseRoutes(dependencies));
  app.use(createAccountRoutes(dependencies));
  app.use('/delete-account', createDeletionPageRoutes(dependencies));
  app.use(createHealthRoutes(dependencies));

  app.use(handleUnknownRoute);
  app.use(createErrorHandler(dependencies));
  return app;
}
