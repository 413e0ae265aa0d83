import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Stoppable} from '../../src/shutdown.js';
import {APP_STORE_OPTIONS} from '../mocks/appStoreSigner.js';
import {MODEL_API_KEY, startModelServer, type ModelServer} from '../mocks/modelServer.js';
import {PLAY_STORE_OPTIONS} from '../mocks/playServer.js';
import {startSmtpServer, type SmtpServer} from '../mocks/smtpServer.js';
import {spawnEntryPoint, type ServerProcess} from './serverProcess.js';

interface ApiProcess extends ServerProcess {
  url: string;
}

export interface Deployment extends Stoppable {
  modelServer: ModelServer;
  smtpServer: SmtpServer;
  startApi(overrides?: NodeJS.ProcessEnv, entryPath?: string): Promise<ApiProcess>;
  startWorker(overrides?: NodeJS.ProcessEnv): Promise<ServerProcess>;
}

/** Runs the production entry points as processes, with loopback mocks as their outside services. */
export async function createDeployment(databaseUrl: string): Promise<Deployment> {
  const modelServer = await startModelServer();
  const smtpServer = await startSmtpServer();
  const keyDirectory = await mkdtemp(join(tmpdir(), 'safelight-keys-'));
  const variables = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    PORT: '0',
    HASH_SECRET: 'a'.repeat(32),
    IMAGE_MODEL_URL: modelServer.url,
    IMAGE_MODEL_API_KEY: MODEL_API_KEY,
    IMAGE_MODEL_NAME: 'test-model',
    IMAGE_MODEL_PROCESSOR_NAME: 'Example Processor',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'sign-in@example.com',
    APP_STORE_BUNDLE_ID: APP_STORE_OPTIONS.bundleId,
    APP_STORE_APP_ID: `${APP_STORE_OPTIONS.appAppleId}`,
    APP_STORE_ROOT_CERTIFICATE_FILE: join(keyDirectory, 'root.cer'),
    PLAY_PACKAGE_NAME: PLAY_STORE_OPTIONS.packageName,
    PLAY_SERVICE_ACCOUNT_FILE: join(keyDirectory, 'service-account.json'),
    TRUSTED_PROXY_COUNT: '0',
    WRITES_PER_OWNER_PER_MINUTE: '1000000',
    WRITES_PER_IP_PER_MINUTE: '1000000',
    // Keeps the daily Play refund poll on loopback, should it come due during a run.
    HTTPS_PROXY: new URL(modelServer.url).origin,
  };
  const {email, key} = PLAY_STORE_OPTIONS.serviceAccount;
  await writeFile(variables.APP_STORE_ROOT_CERTIFICATE_FILE, APP_STORE_OPTIONS.rootCertificate);
  await writeFile(
    variables.PLAY_SERVICE_ACCOUNT_FILE,
    JSON.stringify({client_email: email, private_key: key}),
  );
  const processes: ServerProcess[] = [];

  return {
    modelServer,
    smtpServer,
    async startApi(overrides, entryPath = 'src/main.ts') {
      const api = spawnEntryPoint(entryPath, {...variables, ...overrides});
      processes.push(api);
      return {...api, url: `http://127.0.0.1:${await api.waitForOutput(/(?<="port":)\d+/)}`};
    },
    async startWorker(overrides) {
      const worker = spawnEntryPoint('src/worker.ts', {...variables, ...overrides});
      processes.push(worker);
      await worker.waitForOutput(/worker started/);
      return worker;
    },
    async stop() {
      await Promise.all(processes.map(serverProcess => serverProcess.stop()));
      await Promise.all([
        modelServer.stop(),
        smtpServer.stop(),
        rm(keyDirectory, {recursive: true}),
      ]);
    },
  };
}
