import {spawn} from 'node:child_process';
import {once} from 'node:events';
import type {Writable} from 'node:stream';
import {fileURLToPath} from 'node:url';
import type {Stoppable} from '../../src/shutdown.js';
import {waitUntil} from './waitUntil.js';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export interface ServerProcess extends Stoppable {
  stdin: Writable;
  exitCode: Promise<number | null>;
  isRunning(): boolean;
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Resolves to the first match of `pattern` in the output. */
  waitForOutput(pattern: RegExp): Promise<string>;
  /** Resolves to the exit code. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs an entry point with `variables` as its whole environment. */
export function spawnEntryPoint(
  path: string,
  variables: NodeJS.ProcessEnv,
  programArguments: string[] = [],
): ServerProcess {
  const nodeArguments = path.endsWith('.ts') ? ['--import', 'tsx', path] : [path];
  const child = spawn(process.execPath, [...nodeArguments, ...programArguments], {
    cwd: SERVER_DIRECTORY,
    env: variables,
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }

  return {
    stdin: child.stdin,
    exitCode,
    isRunning,
    getOutput: () => output,
    waitForOutput: pattern =>
      waitUntil(`${path} prints ${pattern}`, () => {
        if (!isRunning()) {
          throw new Error(`${path} exited with output:\n${output}`);
        }
        return pattern.exec(output)?.[0];
      }),
    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
    async stop() {
      await this.kill('SIGKILL');
    },
  };
}
