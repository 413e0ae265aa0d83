import type {FakeMailer} from '../../dev/fakeMailer.js';
import type {Session} from '../../src/accounts/schemas.js';
import {createApp} from '../../src/app.js';
import type {Pool} from '../../src/db/pool.js';
import type {Dependencies, Settings} from '../../src/dependencies.js';
import {startHttpServer} from '../../src/http/httpServer.js';
import {createLogger} from '../../src/logger.js';
import {startQueueWorker} from '../../src/queue/queueWorker.js';
import type {ReceiptVerifiers} from '../../src/receiptVerifiers/receiptVerifier.js';
import type {Stoppable} from '../../src/shutdown.js';
import {createFakeDependencies} from '../fakes/fakeDependencies.js';
import type {FakeImageModel} from '../fakes/fakeImageModel.js';
import {ApiClient, getSuccessBody} from './apiClient.js';
import {grantCredits, type PackSize} from './grantCredits.js';
import {waitUntil} from './waitUntil.js';

export const TEST_EMAIL = 'user@example.com';

/** Replacements for the fakes and the default settings. */
export interface TestServerOptions extends Partial<Pick<Dependencies, 'imageModel' | 'mailer'>> {
  receiptVerifiers?: Partial<ReceiptVerifiers>;
  settings?: Partial<Settings>;
  hasWorker?: boolean;
}

export interface TestServer extends Stoppable {
  url: string;
  dependencies: Dependencies;
  pool: Pool;
  imageModel: FakeImageModel;
  mailer: FakeMailer;
  logLines: string[];
  createClient(options?: {balance?: PackSize}): Promise<ApiClient>;
  /** Returns the code that was mailed to TEST_EMAIL. */
  requestCode(): Promise<string>;
  signIn(client: ApiClient): Promise<Session>;
  /** Returns the id of a 2-credit job whose model call has started and hangs. */
  createHangingJob(client: ApiClient): Promise<string>;
}

/** The API and a worker in this process. Tests run the expiry sweep themselves. */
export async function startTestServer(
  pool: Pool,
  options: TestServerOptions = {},
): Promise<TestServer> {
  const logLines: string[] = [];
  const logger = createLogger('debug', {write: line => logLines.push(line)});
  const fakes = createFakeDependencies(pool, logger);
  const {imageModel, mailer} = fakes;
  const {hasWorker = true, receiptVerifiers, settings, ...services} = options;
  const dependencies = {
    ...fakes,
    ...services,
    receiptVerifiers: {...fakes.receiptVerifiers, ...receiptVerifiers},
    settings: {...fakes.settings, ...settings},
  };
  const httpServer = await startHttpServer(createApp(dependencies));
  const worker = hasWorker ? await startQueueWorker(dependencies) : undefined;
  const url = httpServer.loopbackUrl;

  const server: TestServer = {
    url,
    dependencies,
    pool,
    imageModel,
    mailer,
    logLines,
    async createClient({balance} = {}) {
      const client = new ApiClient(url);
      if (balance) {
        await grantCredits(fakes, client.deviceId, balance);
      }
      return client;
    },
    async requestCode() {
      getSuccessBody(await new ApiClient(url).sendJson('POST', '/auth/code', {email: TEST_EMAIL}));
      return mailer.sentMails.at(-1)?.code ?? '';
    },
    async signIn(client) {
      const body = {email: TEST_EMAIL, code: await server.requestCode()};
      const session = getSuccessBody(await client.sendJson<Session>('POST', '/auth/verify', body));
      client.token = session.token;
      return session;
    },
    async createHangingJob(client) {
      imageModel.setNextOutcome('hang');
      const jobId = await client.createJob();
      await waitUntil('the model is called', () => imageModel.outcomes.length === 0);
      return jobId;
    },
    async stop() {
      imageModel.releaseHangingCalls();
      await Promise.all([httpServer.stop(), worker?.stop()]);
    },
  };
  return server;
}
