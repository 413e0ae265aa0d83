import {generateKeyPairSync} from 'node:crypto';
import express, {Router} from 'express';
import {startHttpServer} from '../../src/http/httpServer.js';
import type {PlayStoreOptions} from '../../src/receiptVerifiers/playStoreVerifier.js';
import type {Stoppable} from '../../src/shutdown.js';

const ACCESS_TOKEN = 'test-access-token';
const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});

export const PLAY_STORE_OPTIONS: PlayStoreOptions = {
  packageName: 'app.safelight',
  serviceAccount: {
    email: 'verifier@example.com',
    key: privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
  },
};

interface PlayState {
  /** By purchase token, the fields in which it differs from a paid credits_20 purchase. */
  purchases: Record<string, object>;
  acknowledgedTokens: string[];
  /** Served one per page. */
  voidedTokens: string[];
  /** When set, every request gets this status, the OAuth one included. */
  failureStatus?: number;
  /** When set, only the acknowledge request gets this status. */
  acknowledgeFailureStatus?: number;
}

interface PlayServer extends Stoppable {
  state: PlayState;
  /** Sends a request for any Google host to this server. */
  fetch: typeof fetch;
}

function createPurchaseRoutes(state: PlayState): Router {
  const router = Router();
  router.use((request, response, next) => {
    return request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`
      ? next()
      : response.sendStatus(401);
  });
  router.get('/productsv2/tokens/:token', (request, response) => {
    const overrides = state.purchases[request.params.token];
    if (!overrides) {
      response.status(400).json({error: {code: 400, message: 'Invalid Value'}});
      return;
    }
    response.json({
      productLineItem: [{productId: 'credits_20'}],
      purchaseStateContext: {purchaseState: 'PURCHASED'},
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      ...overrides,
    });
  });
  router.post<{token: string}>(
    '/products/credits_20/tokens/:token\\:acknowledge',
    (request, response) => {
      if (state.acknowledgeFailureStatus) {
        response.status(state.acknowledgeFailureStatus).json({});
        return;
      }
      state.acknowledgedTokens.push(request.params.token);
      response.sendStatus(204);
    },
  );
  router.get('/voidedpurchases', (request, response) => {
    const index = Number(request.query.token ?? 0);
    const purchaseToken = state.voidedTokens[index];
    response.json({
      voidedPurchases: purchaseToken && [{purchaseToken, voidedTimeMillis: '1767225600000'}],
      tokenPagination: state.voidedTokens[index + 1] && {nextPageToken: `${index + 1}`},
    });
  });
  return router;
}

/** A loopback mock of Google's OAuth endpoint and the Play Developer API. */
export async function startPlayServer(): Promise<PlayServer> {
  const state: PlayState = {purchases: {}, acknowledgedTokens: [], voidedTokens: []};
  const app = express();
  app.use((_request, response, next) => {
    return state.failureStatus ? response.status(state.failureStatus).json({}) : next();
  });
  app.post('/token', (_request, response) => {
    response.json({access_token: ACCESS_TOKEN, expires_in: 3600, token_type: 'Bearer'});
  });
  app.use('/androidpublisher/v3/applications/app.safelight/purchases', createPurchaseRoutes(state));

  const server = await startHttpServer(app);
  return {
    state,
    fetch(input, init) {
      const {pathname, search} = new URL(new Request(input).url);
      return fetch(server.loopbackUrl + pathname + search, init);
    },
    stop: () => server.stop(),
  };
}
