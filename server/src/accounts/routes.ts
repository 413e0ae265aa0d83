import {Router} from 'express';
import type {Dependencies} from '../dependencies.js';
import {parseInput} from '../http/parseInput.js';
import {limitRequestsByIp} from '../http/rateLimit.js';
import {authenticateAccount, authenticateDevice, getTokenHash} from './authentication.js';
import {codeRequestSchema, verifyRequestSchema} from './schemas.js';
import {deleteAccount, getAccount, mergeDevice, signOut} from './service.js';
import {createSignInService} from './signInService.js';

export function createAccountRoutes(dependencies: Dependencies): Router {
  const {pool, settings} = dependencies;
  const signInService = createSignInService(dependencies);
  const limitSignIns = limitRequestsByIp(dependencies, {
    name: 'sign_ins_per_ip',
    requestCount: settings.signInsPerIpPerHour,
    windowSeconds: 3600,
  });
  const router = Router();

  router.post('/auth/code', limitSignIns, async (request, response) => {
    const {email} = parseInput(codeRequestSchema, request.body, 'invalid_email');
    await signInService.sendCode(email);
    response.sendStatus(204);
  });

  router.post('/auth/verify', limitSignIns, async (request, response) => {
    const {email, code} = parseInput(verifyRequestSchema, request.body);
    response.json(await signInService.verifyCode(email, code));
  });

  router.post('/auth/merge', async (request, response) => {
    const account = await authenticateAccount(pool, request);
    response.json(await mergeDevice(pool, authenticateDevice(request), account));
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

  return router;
}
