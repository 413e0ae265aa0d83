import {setTimeout as delay} from 'node:timers/promises';
import {QUERY_TIMEOUT_MS} from './db/pool.js';
import type {Dependencies} from './dependencies.js';

/** `pool.end` never resolves while a connection is unresponsive. */
const POOL_CLOSE_TIMEOUT_MS = 1000;

export interface Stoppable {
  /** Accepts no new work, and resolves when the work in progress has ended. */
  stop(): Promise<void>;
}

/** On SIGTERM or SIGINT, stops `components`, closes the database pool and exits. */
export async function shutDownOnSignal(
  {pool, logger, settings}: Dependencies,
  components: Stoppable[],
): Promise<never> {
  const signal = await new Promise<NodeJS.Signals>(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({signal}, 'shutting down');
  // The extra time lets aborted jobs record their refunds.
  setTimeout(() => {
    logger.error('shutdown timed out');
    process.exit(1);
  }, settings.shutdownTimeoutMs + QUERY_TIMEOUT_MS);
  await Promise.all(components.map(component => component.stop()));
  await Promise.race([pool.end(), delay(POOL_CLOSE_TIMEOUT_MS)]);
  process.exit(0);
}
