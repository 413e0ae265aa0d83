import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 60_000;

/** Resolves to the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | false | undefined | Promise<Value | false | undefined>,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}
