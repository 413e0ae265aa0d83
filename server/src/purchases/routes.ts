import {Router} from 'express';
import {authenticateOwner} from '../accounts/authentication.js';
import type {Dependencies} from '../dependencies.js';
import {parseInput} from '../http/parseInput.js';
import {limitWritesByIp} from '../http/rateLimit.js';
import {handleAppStoreNotification} from './refundService.js';
import {appStoreNotificationSchema, purchaseRequestSchema} from './schemas.js';
import {creditPurchase} from './service.js';

export function createPurchaseRoutes(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/credits/purchase', limitWritesByIp(dependencies), async (request, response) => {
    const owner = await authenticateOwner(dependencies.pool, request);
    const purchase = parseInput(purchaseRequestSchema, request.body);
    response.json(await creditPurchase(dependencies, owner, purchase));
  });

  router.post('/store-notifications/app-store', async (request, response) => {
    const {signedPayload} = parseInput(appStoreNotificationSchema, request.body);
    await handleAppStoreNotification(dependencies, signedPayload);
    response.sendStatus(204);
  });

  return router;
}
