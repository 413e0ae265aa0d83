import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {Client} from 'pg';
import {VITE_CONFIG_FILE} from './buildPreview';

const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/safelight';

interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DATABASE_URL), {pathname: databaseName}).href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE ${client.escapeIdentifier(databaseName)} WITH (FORCE)`);
  await client.end();
}

/** Starts the server's dev entry on a free port and a temporary database. */
export async function startApiServer(): Promise<RunningServer> {
  const databaseName = `safelight_e2e_${randomUUID().slice(0, 8)}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    // Only these variables are passed, so that a configured real model is never called.
    env: {PATH: process.env.PATH, DATABASE_URL: getDatabaseUrl(databaseName), PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    exit.then(([exitCode]) => reject(new Error(`the API server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', line => {
      if (line.startsWith('Safelight API: ')) {
        resolve(line.replace('Safelight API: ', ''));
      }
    });
  });
  return {
    url,
    async stop() {
      child.kill();
      await exit;
      await dropDatabase(databaseName);
    },
  };
}

/** Serves the built preview on a free port, with `/api` forwarded to `apiUrl`. */
export async function startPreviewServer(apiUrl: string): Promise<RunningServer> {
  const {preview} = await import('vite');
  const server = await preview({
    configFile: VITE_CONFIG_FILE,
    logLevel: 'silent',
    server: {proxy: {'/api': {target: apiUrl}}},
    preview: {host: '127.0.0.1', port: 0},
  });
  return {url: server.resolvedUrls!.local[0]!, stop: () => server.close()};
}
