import {Router} from 'express';
import {authenticateDevice, authenticateOwner} from '../accounts/authentication.js';
import type {Dependencies} from '../dependencies.js';
import {parseInput} from '../http/parseInput.js';
import {createPurchaseLimit, createWriteLimit} from '../http/requestLimits.js';
import {handleAppStoreNotification} from './refundService.js';
import {appStoreNotificationSchema, buyerRequestSchema, purchaseRequestSchema} from './schemas.js';
import {creditPurchase, registerBuyer} from './service.js';

export function createPurchaseRoutes(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/credits/buyers', createWriteLimit(dependencies), async (request, response) => {
    const {buyerId} = parseInput(buyerRequestSchema, request.body);
    await registerBuyer(dependencies.pool, authenticateDevice(request), buyerId);
    response.sendStatus(204);
  });

  router.post('/credits/purchase', createPurchaseLimit(dependencies), async (request, response) => {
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
