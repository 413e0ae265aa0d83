import {Router} from 'express';
import {authenticateOwner} from '../accounts/authentication.js';
import type {Dependencies} from '../dependencies.js';
import {parseInput} from '../http/parseInput.js';
import {ledgerQuerySchema} from './schemas.js';
import {getLedgerPage, getOwnerBalance} from './service.js';

export function createCreditRoutes({pool}: Dependencies): Router {
  const router = Router();

  router.get('/credits', async (request, response) => {
    const owner = await authenticateOwner(pool, request);
    response.json(await getOwnerBalance(pool, owner));
  });

  router.get('/credits/entries', async (request, response) => {
    const owner = await authenticateOwner(pool, request);
    const {cursor} = parseInput(ledgerQuerySchema, request.query);
    response.json(await getLedgerPage(pool, owner, cursor));
  });

  return router;
}
