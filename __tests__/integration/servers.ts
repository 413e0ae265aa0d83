import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

interface ServerUrls {
  /** The production entry, with the default rate limits. */
  productionApiUrl: string;
  /** The API with both real receipt verifiers on their loopback mocks. */
  storeApiUrl: string;
  mockControlUrl: string;
}

export interface Servers extends ServerUrls {
  /** Returns the latest code that the SMTP mock received for `email`. */
  getCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

/** Runs `server/test/integration/main.ts`, which needs PostgreSQL. */
export async function startServers(): Promise<Servers> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/integration/main.ts'], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const urls = await new Promise<ServerUrls>((resolve, reject) => {
    exit.then(([exitCode]) => reject(new Error(`the servers exited with code ${exitCode}`)));
    createInterface(child.stdout).once('line', line => resolve(JSON.parse(line)));
  });
  return {
    ...urls,
    getCode: async email =>
      (await fetch(`${urls.mockControlUrl}/codes/${encodeURIComponent(email)}`)).text(),
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
