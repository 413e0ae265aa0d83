import {randomUUID} from 'node:crypto';
import {Router} from 'express';
import type {Dependencies} from '../dependencies.js';
import {parseInput, parseOptionalBody} from '../http/parseInput.js';
import {createSignInLimit, createWriteLimit} from '../http/requestLimits.js';
import {formatSupportId} from '../owners/supportId.js';
import {
  authenticateAccount,
  authenticateDevice,
  authenticateOwner,
  findDevice,
  getTokenHash,
} from './authentication.js';
import {createCodeService} from './codeService.js';
import {codeRequestSchema, mergeRequestSchema, verifyRequestSchema} from './schemas.js';
import {deleteAccount, getAccount, mergeDevice, signIn, signOut} from './service.js';

export function createAccountRoutes(dependencies: Dependencies): Router {
  const {pool} = dependencies;
  const codeService = createCodeService(dependencies, 'sign_in');
  const limitSignIns = createSignInLimit(dependencies);
  const router = Router();

  router.post('/auth/code', limitSignIns, async (request, response) => {
    const {email} = parseInput(codeRequestSchema, request.body, 'invalid_email');
    await codeService.sendCode(email);
    response.sendStatus(204);
  });

  router.post('/auth/verify', limitSignIns, async (request, response) => {
    const {email, code} = parseInput(verifyRequestSchema, request.body);
    const clientId = findDevice(request)?.id ?? randomUUID();
    response.json(await signIn(codeService, {email, code, clientId}));
  });

  router.post('/auth/merge', createWriteLimit(dependencies), async (request, response) => {
    const account = await authenticateAccount(pool, request);
    const {buyerId} = parseOptionalBody(mergeRequestSchema, request);
    response.json(await mergeDevice(pool, authenticateDevice(request), account, buyerId));
  });

  router.delete('/auth/session', async (request, response) => {
    await authenticateAccount(pool, request);
    await signOut(pool, getTokenHash(request));
    response.sendStatus(204);
  });

  router.get('/account', async (request, response) => {
    response.json(await getAccount(pool, getTokenHash(request)));
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(pool, await authenticateAccount(pool, request));
    response.sendStatus(204);
  });

  router.get('/support-id', async (request, response) => {
    const owner = await authenticateOwner(pool, request);
    response.json({supportId: formatSupportId(owner.id)});
  });

  return router;
}
