import {Logger as QueueLogger} from 'graphile-worker';
import type {Logger} from 'pino';

const LOG_LEVELS = {error: 'error', warning: 'warn', info: 'debug', debug: 'trace'} as const;

/** Drops graphile-worker's log metadata, which holds task payloads such as purchase tokens. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
