// The servers of the app's integration tests, in `__tests__/integration/`. Prints their URLs as
// one line of JSON, and stops when its standard input closes.
import {once} from 'node:events';
import express from 'express';
import {openDatabase} from '../../src/db/openDatabase.js';
import {startHttpServer} from '../../src/http/httpServer.js';
import {createLogger} from '../../src/logger.js';
import {createSmtpMailer} from '../../src/mail/smtpMailer.js';
import {createAppStoreVerifier} from '../../src/receiptVerifiers/appStoreVerifier.js';
import {createPlayStoreVerifier} from '../../src/receiptVerifiers/playStoreVerifier.js';
import {APP_STORE_OPTIONS, signTransaction} from '../mocks/appStoreSigner.js';
import {PLAY_STORE_OPTIONS, startPlayServer} from '../mocks/playServer.js';
import {createDeployment} from '../support/deployment.js';
import {createTemporaryDatabase} from '../support/localDatabase.js';
import {startTestServer} from '../support/testServer.js';

const database = await createTemporaryDatabase();
const pool = await openDatabase(database.url, createLogger('silent'));
const deployment = await createDeployment(database.url);
const playServer = await startPlayServer();

// Blank variables restore the default rate limits.
const productionApi = await deployment.startApi({
  RUN_WORKER: 'false',
  WRITES_PER_OWNER_PER_MINUTE: '',
  WRITES_PER_IP_PER_MINUTE: '',
});
// The production entry cannot verify a mock's receipts, because it contacts only the real stores.
const storeApi = await startTestServer(pool, {
  mailer: createSmtpMailer({smtpUrl: deployment.smtpServer.url, sender: 'sign-in@example.com'}),
  receiptVerifiers: {
    app_store: createAppStoreVerifier(APP_STORE_OPTIONS),
    play_store: createPlayStoreVerifier(PLAY_STORE_OPTIONS, playServer.fetch),
  },
});

const mockControl = await startHttpServer(
  express()
    .use(express.json())
    .post('/app-store/transactions', async (request, response) => {
      response.send(await signTransaction(request.body as object));
    })
    .post('/play/purchases/:token', (request, response) => {
      playServer.state.purchases[request.params.token] = request.body as object;
      response.send(request.params.token);
    })
    .get('/codes/:email', (request, response) => {
      response.send(deployment.smtpServer.findCode(request.params.email));
    }),
);

console.log(
  JSON.stringify({
    productionApiUrl: productionApi.url,
    storeApiUrl: storeApi.url,
    mockControlUrl: mockControl.loopbackUrl,
  }),
);

await once(process.stdin.resume(), 'end');
await Promise.all([mockControl, storeApi, playServer, deployment].map(server => server.stop()));
await pool.end();
await database.drop();
